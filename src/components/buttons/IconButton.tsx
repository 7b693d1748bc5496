import type { ReactElement } from 'react';

import { radii, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from '../text/Icon';
import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Leaves out the round surface, as inside a row or a field. */
  isPlain?: boolean;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, !isPlain && styles.surface, isDisabled && styles.disabled]}
    >
      <Icon
        name={icon}
        size={isPlain ? 20 : 22}
        color={color ?? (isPlain ? 'textSecondary' : 'textPrimary')}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  disabled: { opacity: 0.4 },
}));
