import type { ReactElement } from 'react';

import { radii, shadows, spacing } from '@/theme';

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
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={28} color="textOnAccent" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
