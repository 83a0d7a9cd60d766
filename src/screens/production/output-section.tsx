import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components/ui';
import { useCan } from '@/hooks/use-session';
import { formatQty } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import { useAppNavigation } from '@/navigation/hooks';
import type { WorkOrder } from '@/services/generated';
import { useAllOperationLogs } from '@/services/production';

/** Lists the lots that an order has made. Each opens with its label and its trace. */
export function OutputSection({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpenLot = useCan()('stock.read');
  const outputLogs = useAllOperationLogs(order.id)?.filter((log) => log.lot && !log.reversed_at);
  if (!outputLogs?.length) return null;
  return (
    <Section title={t('production.order.output')}>
      <RowGroup>
        {Object.entries(groupBy(outputLogs, 'lot')).map(([lot, logs]) => (
          <ListRow
            key={lot}
            icon="tag"
            tone="green"
            title={t('stock.lotCode', { lot })}
            value={formatQty(sumDecimals(logs.map((log) => log.good_qty)), order.unit)}
            onPress={canOpenLot ? () => navigation.push('Lot', { itemId: order.item_id, lot }) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
