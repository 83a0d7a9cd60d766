import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FreshnessNotices } from '@/components/freshness-notices';
import { Screen, ScrollContent } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { TextRuler } from '@/components/text-ruler';
import { Column, Icon, IconBadge, IconButton, Row, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/metrics';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useCan } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useWorkCounts } from '@/services/reports';

import { listWorkAreas, type WorkTile } from './work-areas';

const TILE_PADDING = 9;
/** The padding and border on both sides, and a pixel for rounding. */
const TILE_FRAME_WIDTH = 2 * (TILE_PADDING + 1) + 1;

export function WorkScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, dataUpdatedAt, error } = useWorkCounts();
  const counts: Partial<Record<WorkTile['name'], number>> = data ?? {};
  const refreshControl = useRefreshControl();
  const areas = listWorkAreas(useCan());
  const [longestWordWidth, setLongestWordWidth] = useState(0);

  return (
    <Screen
      isRoot
      title={t('home.tabs.Work')}
      actions={<IconButton icon="magnify" label={t('common.search')} onPress={() => navigation.navigate('Search')} />}
    >
      <ScrollContent testID="work-links" refreshControl={refreshControl}>
        {/* A tile fits the longest word of any label, so larger text wraps the row and not the word. */}
        <TextRuler
          variant="meta"
          weight="semibold"
          text={t('home.tiles.overdue_maintenance_jobs.label')}
          onMeasure={setLongestWordWidth}
        />
        <FreshnessNotices query={{ dataUpdatedAt, error }} />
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
                  minWidth={longestWordWidth + TILE_FRAME_WIDTH}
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

interface TileProps {
  tile: WorkTile;
  tone: Tone;
  minWidth: number;
  count: number | undefined;
  onPress: () => void;
}

function Tile({ tile, tone, minWidth, count, onPress }: TileProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  // In a narrow tile, a badge leaves no room for a count of two digits and its unit.
  const hasBadge = !useIsNarrowWindow();
  const countTone = tile.isAlarm ? 'red' : tone;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { minWidth, backgroundColor: tones[tone].tile, borderColor: tones[tone].outline }]}
    >
      <Row gap="none" justify="space-between">
        {hasBadge ? <IconBadge isOnTile name={tile.icon} tone={tone} /> : <Icon name={tile.icon} tone={tone} />}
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
    padding: TILE_PADDING,
    paddingBottom: spacing.sm,
    justifyContent: 'space-between',
  },
  count: { rowGap: 0 },
});
