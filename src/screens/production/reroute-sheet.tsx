import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SeqBadge } from '@/components/seq-badge';
import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { WorkCentrePicker } from '@/components/work-centre-picker';
import { type RerouteInput, rerouteWorkOrder, type WorkOrder } from '@/services/generated';
import { useCommand } from '@/services/use-command';

import { getOperationName, getWorkCentreName } from './labels';

/** Asks for an unfinished operation, unless there is only one, and then for its new work centre. */
export function RerouteSheet({ order, onClose }: { order: WorkOrder; onClose: () => void }) {
  const { t } = useTranslation();
  const operations = order.operations.filter(({ status }) => status !== 'done');
  const [seq, setSeq] = useState(operations.length === 1 ? operations[0]?.seq : undefined);
  const reroute = useCommand(
    (body: RerouteInput, options) => rerouteWorkOrder({ path: { id: order.id }, body, ...options }),
    { onSuccess: onClose },
  );

  if (seq !== undefined) {
    return (
      <WorkCentrePicker
        siteId={order.site_id}
        onPick={({ id }) => reroute.run({ seq, work_centre_id: id })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('production.operation.chooseToMove')} onClose={onClose}>
      <RowGroup>
        {operations.map((operation) => (
          <ListRow
            key={operation.seq}
            leading={<SeqBadge seq={operation.seq} />}
            title={getOperationName(operation)}
            subtitle={getWorkCentreName(operation)}
            onPress={() => setSeq(operation.seq)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
