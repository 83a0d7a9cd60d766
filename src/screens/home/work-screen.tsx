import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { StaleDataNotice } from '@/components/record-list';
import { Screen, ScrollContent } from '@/components/screen';
import { OfflineBanner, StateView } from '@/components/state-view';
import { Column, IconBadge, IconButton, Row, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/metrics';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useCan } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useWorkCounts } from '@/services/reports';

import { listWorkAreas, type WorkTile } from './work-areas';

/** Fits the longest word of a label. With larger text, a row wraps instead of breaking the word. */
const MIN_TILE_WIDTH = 102;

export function WorkScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, dataUpdatedAt, error, refetch } = useWorkCounts();
  const counts: Partial<Record<WorkTile['name'], number>> = data ?? {};
  const refreshControl = useRefreshControl(refetch);
  const areas = listWorkAreas(useCan());

  return (
    <Screen
      isRoot
      title={t('home.tabs.Work')}
      actions={<IconButton icon="magnify" label={t('common.search')} onPress={() => navigation.navigate('Search')} />}
    >
      <ScrollContent testID="work-links" refreshControl={refreshControl}>
        <OfflineBanner updatedAt={dataUpdatedAt} />
        <StaleDataNotice error={error} onRetry={() => void refetch()} />
        {areas.length === 0 && (
          <StateView icon="lock" title={t('states.forbiddenTitle')} message={t('errors.forbidden')} />
        )}
        {areas.map(({ name, tone, tiles }) => (
          <Column key={name} gap="xs">
            <Text role="heading" variant="overline" color="textSecondary" style={styles.areaTitle}>
              {t(`home.areas.${name}`)}
            </Text>
            <Row wrap align="stretch">
              {tiles.map((tile) => (
                <Tile
                  key={tile.name}
                  tile={tile}
                  tone={tone}
                  count={counts[tile.name]}
                  onPress={() => navigation.navigate(...tile.link)}
                />
              ))}
            </Row>
          </Column>
        ))}
      </ScrollContent>
    </Screen>
  );
}

function Tile({
  tile,
  tone,
  count,
  onPress,
}: {
  tile: WorkTile;
  tone: Tone;
  count: number | undefined;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const countTone = tile.isAlarm ? 'red' : tone;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { minWidth, backgroundColor: tones[tone].tile, borderColor: tones[tone].outline }]}
    >
      <Row gap="none" justify="space-between">
        <IconBadge name={tile.icon} tone={tone} />
        {count ? (
          <Row wrap flex={1} gap="xs" justify="flex-end" align="baseline" style={styles.count}>
            <Text variant="title" weight="bold" tone={countTone} isNumeric>
              {formatNumber(count)}
            </Text>
            <Text variant="label" tone={countTone}>
              {t(`home.tiles.${tile.name}.unit`)}
            </Text>
          </Row>
        ) : null}
      </Row>
      <Text variant="meta" weight="semibold">
        {t(`home.tiles.${tile.name}.label`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  areaTitle: { paddingHorizontal: spacing.xs },
  tile: {
    flex: 1,
    minHeight: 78,
    gap: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    padding: 9,
    paddingBottom: spacing.sm,
    justifyContent: 'space-between',
  },
  count: { rowGap: 0 },
});
