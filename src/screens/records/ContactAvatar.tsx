import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, Icon, Text } from '@/components';

import { getInitials } from './describeContact';

interface ContactAvatarProps {
  name: string;
  photoUri?: string;
  size: number;
}

export function ContactAvatar({ name, photoUri, size }: ContactAvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
      {initials === '' ? (
        <Icon name="person" size={size / 2} color="accentText" />
      ) : (
        <Text
          weight="semibold"
          color="accentText"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      )}
      {photoUri && (
        <Image
          source={{ uri: photoUri }}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSurface,
  },
}));
