import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatDateTime } from '@/lib/format';
import { describeError, isNetworkError } from '@/services/problem';
import { refetchVisibleQueries } from '@/services/query-cache';
import { useIsOnline } from '@/stores/connection';

import { Button, Icon, Notice, Row, Text } from './ui';

/** Says why the data of a screen's main query may be out of date: no network, or a failed refetch. */
export function FreshnessNotices({ query }: { query: { dataUpdatedAt: number; error: unknown } }) {
  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <StaleDataNotice error={query.error} />
    </>
  );
}

/** Shows the age of the data on screen while the server cannot be reached. */
export function OfflineBanner({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useIsOnline()) return null;
  return (
    <Row wrap role="status" style={[styles.banner, { backgroundColor: colors.inverse }]}>
      <Icon name="cloud-off-outline" color="onInverse" />
      <Text weight="semibold" color="onInverse" style={styles.bannerTitle}>
        {t('errors.offline')}
      </Text>
      {updatedAt > 0 && (
        <Text variant="meta" color="onInverse">
          {t('states.lastSynced', { time: formatDateTime(updatedAt) })}
        </Text>
      )}
    </Row>
  );
}

/** Says that a refetch failed while older data is on screen. The offline banner covers a missing network. */
export function StaleDataNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!error || isNetworkError(error)) return null;
  return (
    <Notice
      tone="red"
      message={describeError(error)}
      action={<Button variant="text" label={t('common.retry')} onPress={() => void refetchVisibleQueries()} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.tile, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  bannerTitle: { flexGrow: 1 },
});
