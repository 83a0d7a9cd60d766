import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Row, RowGroup, Section } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import { useInspections, useNonConformances } from '@/services/quality';

import { describeSource } from './descriptions';
import { StartInspectionSheet } from './start-inspection-sheet';
import type { StockedLot } from './stocked-lot';

/** The section of a lot's screen with what holds the lot, and an inspector's next steps. */
export function LotQuality({ lot }: { lot: StockedLot }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAct = useCan()('quality.write') && Big(lot.on_hand_qty).gt(0);
  const [isStarting, setIsStarting] = useState(false);
  const filter = { item_id: lot.item_id };
  const isOfLot = (record: { lot?: string }) => record.lot === lot.lot;
  const inspections = useInspections({ ...filter, status: 'pending' }).data?.pages[0]?.data.filter(isOfLot) ?? [];
  const nonConformances = useNonConformances({ ...filter, status: 'open' }).data?.pages[0]?.data.filter(isOfLot) ?? [];
  if (!canAct && inspections.length + nonConformances.length === 0) return null;

  return (
    <Section title={t('quality.title')}>
      <RowGroup>
        {inspections.map((inspection) => (
          <ListRow
            key={inspection.id}
            icon={RECORD_ICONS.inspection}
            tone="blue"
            title={t('quality.pendingInspection')}
            subtitle={describeSource(inspection)}
            onPress={() => navigation.push('Inspection', { id: inspection.id })}
          />
        ))}
        {nonConformances.map(({ id, number, description }) => (
          <ListRow
            key={id}
            icon={RECORD_ICONS.non_conformance}
            tone="red"
            title={number}
            subtitle={description}
            onPress={() => navigation.push('NonConformance', { id })}
          />
        ))}
      </RowGroup>
      {canAct && (
        <Row align="stretch">
          <Button
            flex={1}
            variant="outlined"
            label={t('quality.reportProblem')}
            onPress={() => navigation.push('NonConformanceEditor', { itemId: lot.item_id, lot: lot.lot })}
          />
          <Button flex={1} variant="outlined" label={t('quality.inspect')} onPress={() => setIsStarting(true)} />
        </Row>
      )}
      {isStarting && <StartInspectionSheet lot={lot} onClose={() => setIsStarting(false)} />}
    </Section>
  );
}
