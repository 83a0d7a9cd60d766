import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/form';
import { POSTING_BADGES } from '@/components/posting-row';
import { RecordLoader } from '@/components/record-detail';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { IconButton, ListRow, RowGroup, SummaryCard } from '@/components/ui';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { type OperationLog, reverseOperationLog, type WorkOrder } from '@/services/generated';
import { useOperationLogs, useWorkOrder } from '@/services/production';

import { describeQuantities, getOperationName } from './labels';

export function BookingsScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'WorkOrderBookings'>();
  const logsQuery = useOperationLogs(id);
  const [reversedLog, setReversedLog] = useState<OperationLog>();
  const title = t('production.bookings.title');
  return (
    <RecordLoader title={title} query={useWorkOrder(id)}>
      {(order) => (
        <Screen title={title}>
          <RecordList
            query={logsQuery}
            header={<SummaryCard icon="playlist-check" overline={order.number} title={order.item_name} />}
            renderRow={(log) => <BookingCard order={order} log={log} onReverse={() => setReversedLog(log)} />}
            empty={{
              icon: 'timer-sand',
              title: t('production.bookings.emptyTitle'),
              message: t('production.bookings.emptyMessage'),
            }}
          />
          {reversedLog && (
            <ReasonSheet
              title={t('production.bookings.reverseTitle')}
              message={t(`production.bookings.${reversedLog.lot ? 'reverseOutputMessage' : 'reverseMessage'}`, {
                qty: formatQty(reversedLog.good_qty, order.unit),
              })}
              confirmLabel={t('production.bookings.reverse')}
              send={(body, options) => reverseOperationLog({ path: { id: reversedLog.id }, body, ...options })}
              onClose={() => setReversedLog(undefined)}
            />
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}

function BookingCard({ order, log, onReverse }: { order: WorkOrder; log: OperationLog; onReverse: () => void }) {
  const { t } = useTranslation();
  const operation = order.operations.find(({ seq }) => seq === log.seq) ?? { seq: log.seq, name: '' };
  const hasQuantities = Big(log.good_qty).plus(log.scrap_qty).gt(0);
  const reverseButton = log.allowed_actions.includes('reverse') && (
    <IconButton icon="undo" label={t('production.bookings.reverse')} onPress={onReverse} />
  );
  return (
    <RowGroup>
      <ListRow
        {...POSTING_BADGES[log.event]}
        title={t(`production.bookings.events.${log.event}`, { name: getOperationName(operation) })}
        subtitle={joinParts(log.user_name, formatDateTime(log.at))}
        trailing={!hasQuantities && reverseButton}
      />
      {hasQuantities && (
        <ListRow
          title={describeQuantities(log)}
          subtitle={joinParts(log.scrap_reason, log.lot && t('stock.lotCode', { lot: log.lot }))}
          trailing={reverseButton}
        />
      )}
      {log.reversed_at ? (
        <ListRow
          icon="undo"
          tone="red"
          title={t('production.bookings.reversed')}
          subtitle={joinParts(log.reversal_reason, formatDateTime(log.reversed_at))}
        />
      ) : null}
    </RowGroup>
  );
}
