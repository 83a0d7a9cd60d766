import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from './use-theme';

/** Returns a pull-to-refresh control that spins only for a refetch that the user asked for. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = () => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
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
