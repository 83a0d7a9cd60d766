import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record-detail';
import { Button, Counter, CounterRow, IconButton, Section, SegmentedControl, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useFileActions } from '@/hooks/use-file-actions';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useCan, useSite } from '@/hooks/use-session';
import { formatQty } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { exportLotTrace, type LotTrace } from '@/services/generated';
import { useLotTrace } from '@/services/quality';

import { RecallFooter } from './recall-footer';
import { StartInspectionSheet } from './start-inspection-sheet';
import { getStockedLot, listStockSteps } from './stocked-lot';
import { layOutForward, layOutSteps } from './trace-layout';
import { TraceTree } from './trace-tree';

const OPTIONAL_COUNTERS = [
  { term: 'received_qty', tone: 'cyan' },
  { term: 'produced_qty', tone: 'cyan' },
  { term: 'counted_qty', tone: 'slate' },
  { term: 'transferred_qty', tone: 'slate' },
  { term: 'consumed_qty', tone: 'violet' },
  { term: 'shipped_qty', tone: 'blue' },
  { term: 'scrapped_qty', tone: 'red' },
  { term: 'returned_qty', tone: 'amber' },
] as const;

export function LotTraceScreen() {
  const { t } = useTranslation();
  const { itemId, lot } = useRouteParams<'LotTrace'>();
  const query = useLotTrace(itemId, lot);
  const canRead = useCan()('quality.read');
  return (
    <RecordDetail
      title={t('quality.trace.title')}
      query={query}
      renderActions={(trace) => <TraceExportButton trace={trace} />}
      renderFooter={(trace) =>
        (trace.open_recall ? canRead : trace.allowed_actions.includes('recall')) && <RecallFooter trace={trace} />
      }
    >
      {(trace) => (
        <>
          <TraceSummary trace={trace} />
          <TraceSteps trace={trace} />
          <LotStock trace={trace} />
        </>
      )}
    </RecordDetail>
  );
}

function TraceExportButton({ trace: { item_id: itemId, sku, lot } }: { trace: LotTrace }) {
  const { t } = useTranslation();
  const { share, isSharing } = useFileActions({
    name: `trace-${sku}-${lot}.csv`,
    mimeType: 'text/csv',
    download: (options) => exportLotTrace({ query: { item_id: itemId, lot }, ...options }),
  });
  return <IconButton icon="export-variant" label={t('quality.trace.export')} disabled={isSharing} onPress={share} />;
}

function TraceSummary({ trace }: { trace: LotTrace }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const { balance } = trace;
  return (
    <SummaryCard
      icon="source-branch"
      overline={t('stock.lotCode', { lot: trace.lot })}
      title={trace.item_name}
      onPress={linkTo('item', trace.item_id)}
    >
      <CounterRow>
        {OPTIONAL_COUNTERS.filter(({ term }) => !Big(balance[term]).eq(0)).map(({ term, tone }) => (
          <Counter key={term} tone={tone} label={t(`quality.trace.terms.${term}`)} value={formatQty(balance[term])} />
        ))}
        <Counter tone="green" label={t('quality.trace.inStock')} value={formatQty(balance.on_hand_qty)} />
      </CounterRow>
    </SummaryCard>
  );
}

function TraceSteps({ trace }: { trace: LotTrace }) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<'forward' | 'backward'>('forward');
  const hasInputs = trace.backward.some(({ depth }) => depth > 0);
  return (
    <>
      {hasInputs && (
        <SegmentedControl
          options={[
            { value: 'forward', label: t('quality.trace.forward') },
            { value: 'backward', label: t('quality.trace.backward') },
          ]}
          value={direction}
          onChange={setDirection}
        />
      )}
      <TraceTree rows={direction === 'forward' ? layOutForward(trace) : layOutSteps(trace.backward)} />
    </>
  );
}

function LotStock({ trace }: { trace: LotTrace }) {
  const { t } = useTranslation();
  const site = useSite();
  const [isStarting, setIsStarting] = useState(false);
  const steps = listStockSteps(trace);
  if (steps.length === 0) return null;
  const stockedLot = getStockedLot(trace, site.name);
  return (
    <Section title={t('quality.trace.stillInStock')} aside={formatQty(trace.balance.on_hand_qty, trace.unit)}>
      <TraceTree rows={layOutSteps(steps)} />
      {trace.allowed_actions.includes('inspect') && Big(stockedLot.on_hand_qty).gt(0) && (
        <Button
          variant="tonal"
          icon={RECORD_ICONS.inspection}
          label={t('quality.start')}
          onPress={() => setIsStarting(true)}
        />
      )}
      {isStarting && <StartInspectionSheet lot={stockedLot} onClose={() => setIsStarting(false)} />}
    </Section>
  );
}
