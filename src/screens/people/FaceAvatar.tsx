import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, Icon, Thumbnail } from '@/components';
import type { Person } from '@/database/faces/personQueries';
import { getAvatarPhotoFrame } from '@/lib/faces/avatarLayout';
import { useRendition } from '@/state/renditions';
import { radii } from '@/theme';

/** A face that spans less of the photo is too blurred in the thumbnail. */
const MIN_THUMBNAIL_FACE_FRACTION = 0.25;

export function FaceAvatar({ person: { cover }, size }: { person: Person; size: number }): ReactElement {
  const styles = useStyles();
  const isSmallFace = Math.max(cover.box.width, cover.box.height) < MIN_THUMBNAIL_FACE_FRACTION;
  const thumbnail = useRendition(cover, 'thumbnail');
  const preview = useRendition(isSmallFace ? cover : null, 'preview');
  const uri = preview.uri ?? thumbnail.uri;
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      {uri ? (
        <Thumbnail
          uri={uri}
          recyclingKey={cover.blobId}
          style={[styles.photo, getAvatarPhotoFrame(cover.box, size)]}
        />
      ) : (
        thumbnail.isError && <Icon name="person" size={size / 2.5} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { position: 'absolute' },
}));
