import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, typography } from '@/theme';

import { Icon } from './Icon';

interface LineIconProps extends ComponentProps<typeof Icon> {
  /** That of the text beside the icon. */
  variant: keyof typeof typography;
}

/** An icon that stays centered on the first line of the text beside it, at any text size. */
export function LineIcon({ variant, ...iconProps }: LineIconProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View
      style={{
        minHeight: typography[variant].lineHeight * fontScale,
        alignSelf: 'flex-start',
        justifyContent: 'center',
      }}
    >
      <Icon {...iconProps} />
    </View>
  );
}
