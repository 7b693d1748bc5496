import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { palette, radii } from '@/theme';

import { Icon } from '../text/Icon';
import { createStyles } from '../theme/createStyles';

// Marks only draw a state. The control around them carries the role and handles presses.

export type CheckState = boolean | 'mixed';

export function CheckMark({ state }: { state: CheckState }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, state !== false && styles.checked]}>
      {state !== false && (
        <Icon name={state === 'mixed' ? 'remove' : 'checkmark'} size={16} color="textInverse" />
      )}
    </View>
  );
}

/** Sits in the upper right corner of a picture. */
export function MediaCheckMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles.media, isSelected && styles.mediaSelected]}>
      {isSelected && <Icon name="checkmark" size={15} color="textOnAccent" />}
    </View>
  );
}

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.radioSelected]}>
      {isSelected && <View style={styles.radioDot} />}
    </View>
  );
}

export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.accentText, backgroundColor: colors.accentText },
  media: {
    position: 'absolute',
    top: 5,
    right: 5,
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.mediaScrim,
  },
  mediaSelected: { backgroundColor: colors.accent },
  radioSelected: { borderWidth: 2, borderColor: colors.accentText },
  radioDot: { width: 14, height: 14, borderRadius: radii.pill, backgroundColor: colors.accentText },
  track: { width: 51, height: 31, padding: 2, borderRadius: radii.pill, backgroundColor: colors.divider },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));
