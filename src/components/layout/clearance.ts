import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** The distance from the screen's lower edge to a floating bar. */
export function useFloatingBarOffset(): number {
  // The iOS inset has spare room above the home indicator. Android's can be filled by navigation buttons.
  const insetGap = Platform.OS === 'android' ? spacing.sm : -spacing.sm;
  return Math.max(useSafeAreaInsets().bottom + insetGap, spacing.md);
}

/** The bottom padding that clears a floating bar. */
export function useFloatingBarClearance(): number {
  return useFloatingBarOffset() + sizes.tabBar + spacing.lg;
}

export function useIsInsideTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The bottom padding that clears the tab bar on a tab, and the home indicator on any other screen. */
export function useBottomClearance(): number {
  const isInsideTabs = useIsInsideTabs();
  const floatingBarClearance = useFloatingBarClearance();
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? floatingBarClearance : Math.max(bottom + spacing.sm, spacing.lg);
}
