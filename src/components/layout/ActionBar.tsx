import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../text/Icon';
import { FloatingBar, FloatingBarItem } from './FloatingBar';
import { useHardwareBack } from './useHardwareBack';

export interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionBarProps {
  actions: Action[];
  style?: StyleProp<ViewStyle>;
}

export function ActionBar({ actions, style }: ActionBarProps): ReactElement {
  return (
    <FloatingBar role="toolbar" style={style}>
      {actions.map(({ icon, label, onPress, isDestructive, isDisabled }) => (
        <FloatingBarItem
          key={label}
          icon={icon}
          label={label}
          color={isDestructive ? 'danger' : 'textPrimary'}
          disabled={isDisabled}
          onPress={() => onPress()}
        />
      ))}
    </FloatingBar>
  );
}

interface SelectionBarProps {
  actions: Action[];
  /** Called by Android's Back. */
  onCancel: () => void;
}

/** Replaces the tab bar for as long as it is mounted. */
export function SelectionBar({ actions, onCancel }: SelectionBarProps): ReactElement {
  const navigation = useNavigation();
  useHardwareBack(useIsFocused(), onCancel);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
  return <ActionBar actions={actions} />;
}
