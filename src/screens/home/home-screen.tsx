import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FreshnessNotices } from '@/components/freshness-notices';
import { pageStyles } from '@/components/screen';
import { ErrorState, LoadingState } from '@/components/state-view';
import { Card } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useTheme } from '@/hooks/use-theme';
import { useDashboard } from '@/services/reports';

import { AttentionList } from './attention-list';
import { DashboardTiles } from './dashboard-tiles';
import { HEADER_OVERLAP, HomeHeader } from './home-header';
import { OutputCard } from './output-card';
import { QueueNotice } from './queue-notice';
import { SetupCard } from './setup-card';

export function HomeScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { data: dashboard, dataUpdatedAt, error, isPending, refetch } = useDashboard();
  const refreshControl = useRefreshControl();
  const retry = () => void refetch();
  const isEmptyCompany = dashboard?.setup?.has_item === false;

  return (
    <View style={[styles.screen, { backgroundColor: colors.header, paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView refreshControl={refreshControl} style={{ backgroundColor: colors.page }}>
        <HomeHeader />
        <View style={[pageStyles.content, styles.content]}>
          {isPending && <LoadingState />}
          {!isPending && !dashboard && (
            <Card>
              <ErrorState error={error} onRetry={retry} />
            </Card>
          )}
          {dashboard && (
            <>
              <DashboardTiles dashboard={dashboard} />
              <FreshnessNotices query={{ dataUpdatedAt, error }} />
              <QueueNotice />
              {dashboard.setup && <SetupCard progress={dashboard.setup} />}
              {!isEmptyCompany && dashboard.output && <OutputCard days={dashboard.output} />}
              {!isEmptyCompany && <AttentionList dashboard={dashboard} />}
            </>
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { marginTop: -HEADER_OVERLAP, paddingTop: 0, paddingBottom: spacing.md },
});
