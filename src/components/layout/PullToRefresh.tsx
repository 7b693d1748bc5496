import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showErrorToast } from '../feedback/toastStore';
import { useTheme } from '../theme/ThemeProvider';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. On Android the list passes its own content as children, so props are forwarded. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    onRefresh()
      .finally(() => setIsRefreshing(false))
      .catch(showErrorToast);
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
