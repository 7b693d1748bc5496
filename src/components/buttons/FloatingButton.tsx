import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, shadows, spacing } from '@/theme';

import { useToastStore } from '../feedback/toastStore';
import { useBottomClearance } from '../layout/clearance';
import { Icon, type IconName } from '../text/Icon';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The padding that a list adds to `useBottomClearance`, so that its last row clears the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.lg;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomClearance();
  const toastClearance = useToastStore(({ toast, height }) => (toast ? height + spacing.lg : 0));
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-toastClearance, { duration: 200 }) }],
  }));
  return (
    <Animated.View style={[styles.frame, { bottom }, liftStyle]}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
        <Icon name={icon} size={28} color="textOnAccent" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { position: 'absolute', right: spacing.lg },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
