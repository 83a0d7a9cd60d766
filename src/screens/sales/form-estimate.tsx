import { useWatch } from 'react-hook-form';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { parseDecimal } from '@/lib/schemas';
import { EarliestDate } from '@/screens/planning/earliest-date';
import type { SalesOrder } from '@/services/generated';

import type { DocumentForm } from './document-form';

const ESTIMATE_DELAY_MS = 400;

interface FormEstimateProps {
  form: DocumentForm;
  siteId: string;
  /** The form's date is a promise, to compare with the estimate. */
  isPromise?: boolean;
  /** The stored order, whose shipped and closed quantities need no estimate. */
  order?: SalesOrder;
}

/** Shows the earliest delivery date of the lines being edited. */
export function FormEstimate({ form, siteId, isPromise, order }: FormEstimateProps) {
  const date = useWatch({ control: form.control, name: 'date' });
  const lines = useDebouncedValue(useWatch({ control: form.control, name: 'lines' }), ESTIMATE_DELAY_MS);
  const openLines = lines.map(({ id, item, qty }) => {
    const stored = order?.lines.find((line) => line.id === id);
    const openQty = stored && parseDecimal(qty)?.minus(stored.qty).plus(stored.qty_open).toFixed();
    return { item_id: item.id, qty: openQty ?? qty };
  });
  return (
    <EarliestDate
      siteId={siteId}
      lines={openLines}
      salesOrderId={order?.id}
      promisedDate={isPromise ? date : undefined}
      onUseDate={isPromise ? (earliest) => form.setValue('date', earliest, { shouldDirty: true }) : undefined}
    />
  );
}
