import { useState } from 'react';

import { useTheme } from '../styles/ThemeProvider';

/** Returns `RefreshControl` props that show the spinner only for a refresh that the user pulled. */
export function useRefreshControlProps(refreshData) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    return Promise.resolve(refreshData()).finally(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
