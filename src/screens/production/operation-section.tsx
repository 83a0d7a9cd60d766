import Big from 'big.js';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SeqBadge } from '@/components/seq-badge';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { formatMinutes, formatSeconds } from '@/lib/durations';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { WorkOrder, WorkOrderOperation } from '@/services/generated';
import { getServerTime } from '@/stores/connection';

import { getOperationName, getWorkCentreName, OPERATION_STATUS_TONES } from './labels';
import { getWorkedSeconds } from './projection';

export function OperationSection({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const doneCount = order.operations.filter(({ status }) => status === 'done').length;
  return (
    <Section
      title={t('production.operation.title')}
      aside={t('production.operation.doneCount', { done: doneCount, total: order.operations.length })}
    >
      <RowGroup>
        {order.operations.map((operation) => (
          <OperationRow key={operation.seq} order={order} operation={operation} />
        ))}
      </RowGroup>
    </Section>
  );
}

function OperationRow({ order, operation }: { order: WorkOrder; operation: WorkOrderOperation }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const planned = formatMinutes(operation.planned_minutes);
  const [openedAtMs] = useState(getServerTime);
  const workedSeconds = getWorkedSeconds(operation, openedAtMs);
  const timeText =
    workedSeconds > 0
      ? t('production.operation.timeOfPlanned', { actual: formatSeconds(workedSeconds), planned })
      : Big(operation.planned_minutes).gt(0) && t('production.operation.plannedTime', { time: planned });
  const scrapText =
    Big(operation.scrap_qty).gt(0) && t('production.bookings.scrap', { qty: formatQty(operation.scrap_qty) });
  const isStarted = operation.status !== 'waiting';
  const openOperation = () => navigation.push('Operation', { workOrderId: order.id, seq: String(operation.seq) });
  return (
    <ListRow
      leading={<SeqBadge seq={operation.seq} tone={OPERATION_STATUS_TONES[operation.status]} />}
      title={getOperationName(operation)}
      overline={getWorkCentreName(operation)}
      subtitle={compact([timeText, scrapText]).join('\n')}
      value={isStarted ? t('production.bookings.good', { qty: formatQty(operation.good_qty) }) : undefined}
      valueCaption={t(`production.operation.statuses.${operation.status}`)}
      onPress={order.released_at ? openOperation : undefined}
    />
  );
}
