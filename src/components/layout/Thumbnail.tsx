import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatDuration } from '@/lib/format';
import { palette, radii, spacing } from '@/theme';

import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createStyles } from '../theme/createStyles';

export interface ThumbnailFrameProps {
  /** Gives the size and the corners. */
  style: StyleProp<ViewStyle>;
  /** Shows a video's length in the corner. */
  durationMs?: number | null;
  /** Drawn over the picture. */
  children?: ReactNode;
}

interface ThumbnailProps extends ThumbnailFrameProps {
  uri: string | undefined;
  /** Identifies the picture, so that a recycled list cell does not show the previous one. */
  recyclingKey: string;
  /** Shown when there will be no picture. */
  fallbackIcon?: IconName;
}

export function Thumbnail({
  uri,
  recyclingKey,
  fallbackIcon,
  durationMs,
  style,
  children,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {fallbackIcon && <Icon name={fallbackIcon} color="textSecondary" />}
      {uri !== undefined && (
        // Decrypted pictures must not reach the image library's disk cache.
        <Image
          source={{ uri }}
          recyclingKey={recyclingKey}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {durationMs ? (
        <View style={styles.duration}>
          <Icon name="play" size={9} fixedColor={palette.white} />
          <Text variant="tabLabel" isTabular maxFontSizeMultiplier={1.2} style={styles.durationText}>
            {formatDuration(durationMs)}
          </Text>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: palette.mediaScrim,
  },
  durationText: { color: palette.white },
}));
