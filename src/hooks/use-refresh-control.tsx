import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { refetchVisibleQueries } from '@/services/query-cache';

import { useTheme } from './use-theme';

/** Returns a pull-to-refresh control that refetches everything on screen. Background refetches do not spin it. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = () => {
    setIsRefreshing(true);
    void refetchVisibleQueries().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
