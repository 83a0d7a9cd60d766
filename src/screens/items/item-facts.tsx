import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatPrice, formatQty } from '@/lib/format';
import type { Item } from '@/services/generated';

const PLANNING_QTY_NAMES = ['reorder_point', 'safety_stock', 'min_order_qty', 'order_multiple'] as const;

export function ItemFacts({ item }: { item: Item }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <FactSection
      facts={[
        { label: t('items.unit'), value: item.unit },
        { label: t('items.barcode'), value: item.barcode },
        { label: t('items.price'), value: Big(item.price).gt(0) ? formatPrice(item.price) : undefined },
        { label: t('items.cost'), value: item.cost && formatPrice(item.cost) },
        {
          label: t('items.supplier'),
          value: item.supplier_name,
          onPress: linkTo('partner', item.supplier_id),
        },
        { label: t('items.leadTime'), value: t('common.days', { count: item.lead_time_days }) },
        ...PLANNING_QTY_NAMES.filter((name) => Big(item[name]).gt(0)).map((name) => ({
          label: t(`items.quantities.${name}`),
          value: formatQty(item[name], item.unit),
        })),
      ]}
    />
  );
}
