import Big from 'big.js';
import range from 'lodash/range';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatStopwatch } from '@/lib/durations';
import { formatQty } from '@/lib/format';
import type { WorkOrder, WorkOrderOperation } from '@/services/generated';
import { getServerTime } from '@/stores/connection';

import { OperationStatusPill } from '../labels';
import { getWorkedSeconds } from '../projection';
import { getBookedQty, getInputQty, getToDoQty } from './quantities';

const MAX_TICK_COUNT = 40;
const TIMER_INTERVAL_MS = 250;

export function ProgressCard({ order, operation }: { order: WorkOrder; operation: WorkOrderOperation }) {
  const { t } = useTranslation();
  const inputQty = getInputQty(order, operation);
  const toDoQty = operation.status === 'done' ? Big(0) : getToDoQty(order, operation);
  return (
    <Card style={styles.card}>
      <Column gap="none" align="center">
        <OperationStatusPill status={operation.status} />
        <Timer operation={operation} />
      </Column>
      <Row justify="space-between" style={styles.inset}>
        <Text weight="semibold">{t('production.shopFloor.progress')}</Text>
        <Text weight="semibold" isNumeric>
          {t('production.operation.progress', { done: formatQty(getBookedQty(operation)), total: formatQty(inputQty) })}
        </Text>
      </Row>
      <Ticks operation={operation} inputQty={inputQty} />
      <Row style={styles.tiles}>
        <QtyTile tone="green" label={t('production.order.good')} qty={operation.good_qty} />
        <QtyTile tone="red" label={t('production.order.scrap')} qty={operation.scrap_qty} />
        <QtyTile tone="slate" label={t('production.shopFloor.toDo')} qty={toDoQty.toFixed()} />
      </Row>
    </Card>
  );
}

/** Derives the time from stored timestamps, so it needs no state that a restart could lose. */
function Timer({ operation }: { operation: WorkOrderOperation }) {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(getServerTime);
  const isRunning = operation.running_since !== undefined;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(getServerTime()), TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  const workedSeconds = getWorkedSeconds(operation, nowMs);
  const plannedSeconds = Big(operation.planned_minutes).times(60).round().toNumber();
  return (
    <>
      <Text role="timer" variant="timer" maxFontSizeMultiplier={1} adjustsFontSizeToFit isNumeric>
        {formatStopwatch(workedSeconds)}
      </Text>
      {plannedSeconds > 0 && (
        <Text color="textSecondary" tone={workedSeconds > plannedSeconds ? 'amber' : undefined}>
          {t('production.shopFloor.ofPlanned', { time: formatStopwatch(plannedSeconds) })}
        </Text>
      )}
    </>
  );
}

/** Draws one tick per unit, or scales larger quantities to MAX_TICK_COUNT ticks. */
function Ticks({ operation, inputQty }: { operation: WorkOrderOperation; inputQty: Big }) {
  const { colors, tones } = useTheme();
  const bookedQty = getBookedQty(operation);
  const totalQty = bookedQty.gt(inputQty) ? bookedQty : inputQty;
  if (totalQty.eq(0)) return null;
  const tickCount = totalQty.mod(1).eq(0) ? Math.min(totalQty.toNumber(), MAX_TICK_COUNT) : MAX_TICK_COUNT;
  const countTicks = (qty: Big) => qty.times(tickCount).div(totalQty).toNumber();
  // Any scrap gets a tick, however small its share.
  const scrapCount = Math.ceil(countTicks(Big(operation.scrap_qty)));
  const bookedCount = Math.max(Math.floor(countTicks(bookedQty)), scrapCount);
  const getColor = (index: number) => {
    if (index >= bookedCount) return colors.outline;
    return index < bookedCount - scrapCount ? tones.green.bar : tones.red.bar;
  };
  return (
    <View aria-hidden style={[styles.ticks, styles.inset]}>
      {range(tickCount).map((index) => (
        <View key={index} style={[styles.tick, { backgroundColor: getColor(index) }]} />
      ))}
    </View>
  );
}

function QtyTile({ tone, label, qty }: { tone: Tone; label: string; qty: string }) {
  const { tones } = useTheme();
  const text = formatQty(qty);
  return (
    <View
      accessible
      aria-label={`${label}: ${text}`}
      style={[styles.tile, { backgroundColor: tones[tone].tile, borderColor: tones[tone].outline }]}
    >
      <Text variant={text.length > 5 ? 'title' : 'figure'} weight="bold" tone={tone} adjustsFontSizeToFit isNumeric>
        {text}
      </Text>
      <Text weight="medium" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg },
  inset: { paddingHorizontal: spacing.xs },
  ticks: { height: 26, flexDirection: 'row', gap: 3 },
  tick: { flex: 1, borderRadius: 5 },
  tiles: { marginTop: 6, alignItems: 'stretch' },
  tile: {
    flex: 1,
    minHeight: 72,
    borderRadius: radii.tile,
    borderWidth: 1,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
