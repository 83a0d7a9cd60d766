import { Counter, CounterRow } from '@/components/ui';
import { formatNumber } from '@/lib/format';
import type { PurchaseOrderStatusFilter, PurchaseOrderSummary } from '@/services/generated';

import { describeStatus } from './order-status';

type CountedStatus = 'open' | 'receivable' | 'late' | 'due_today' | 'draft' | 'partial';

interface OrderCountersProps {
  summary: PurchaseOrderSummary;
  statuses: CountedStatus[];
  selected: PurchaseOrderStatusFilter | undefined;
  onSelect: (status: CountedStatus) => void;
}

export function OrderCounters({ summary, statuses, selected, onSelect }: OrderCountersProps) {
  return (
    <CounterRow>
      {statuses.map((status) => {
        const { label, tone } = describeStatus(status);
        const count = summary[`${status}_count`];
        return (
          <Counter
            key={status}
            label={label}
            tone={count > 0 ? tone : 'slate'}
            value={formatNumber(count)}
            isSelected={status === selected}
            onPress={() => onSelect(status)}
          />
        );
      })}
    </CounterRow>
  );
}
