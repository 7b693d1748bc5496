import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingBar, FloatingBarItem } from '@/components';

const TAB_ICONS = {
  Home: 'home',
  Files: 'folder',
  Gallery: 'images',
  People: 'people',
  Settings: 'settings',
} as const;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const focusedKey = state.routes[state.index]?.key ?? '';
  // SelectionBar sets this option while it takes the tab bar's position.
  if (descriptors[focusedKey]?.options.tabBarStyle) return null;

  return (
    <FloatingBar role="tablist">
      {state.routes.map((route) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isFocused = route.key === focusedKey;
        return (
          <FloatingBarItem
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            label={t(`common.tabs.${name}`)}
            icon={isFocused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            color={isFocused ? 'accentText' : 'textSecondary'}
            onPress={() => {
              const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
            }}
          />
        );
      })}
    </FloatingBar>
  );
}
