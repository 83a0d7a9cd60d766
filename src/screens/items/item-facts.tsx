import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { FactRow, ListRow, RowGroup, Section } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { formatPrice, formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Item } from '@/services/generated';

export function ItemFacts({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const { id: itemId, bom_id: bomId, supplier_id: supplierId } = item;
  const isStocked = item.type !== 'service';
  const renderQty = (label: string, qty: string) =>
    Big(qty).gt(0) && <FactRow label={label} value={formatQty(qty, item.unit)} />;

  return (
    <Section title={t('common.details')}>
      <RowGroup>
        <FactRow label={t('items.unit')} value={item.unit} />
        {item.barcode ? <FactRow label={t('items.barcode')} value={item.barcode} /> : null}
        {Big(item.price).gt(0) && <FactRow label={t('items.price')} value={formatPrice(item.price)} />}
        {item.cost ? <FactRow label={t('items.cost')} value={formatPrice(item.cost)} /> : null}
        {supplierId && item.supplier_name ? (
          <FactRow
            label={t('items.supplier')}
            value={item.supplier_name}
            onPress={can('partner.read') ? () => navigation.push('Partner', { id: supplierId }) : undefined}
          />
        ) : null}
        {isStocked && <FactRow label={t('items.leadTime')} value={t('common.days', { count: item.lead_time_days })} />}
        {renderQty(t('items.reorderPoint'), item.reorder_point)}
        {renderQty(t('items.safetyStock'), item.safety_stock)}
        {renderQty(t('items.minOrderQty'), item.min_order_qty)}
        {renderQty(t('items.orderMultiple'), item.order_multiple)}
      </RowGroup>
      <RowGroup>
        {!bomId && !item.archived && can('po.write') && (
          <ListRow
            icon={RECORD_ICONS.purchase_order}
            tone="cyan"
            title={t('items.orderMore')}
            onPress={() => navigation.push('PurchaseOrderEditor', { itemId })}
          />
        )}
        {bomId && !item.archived && can('wo.write') ? (
          <ListRow
            icon={RECORD_ICONS.work_order}
            tone="violet"
            title={t('items.makeMore')}
            onPress={() => navigation.push('WorkOrderEditor', { itemId })}
          />
        ) : null}
        {bomId && can('bom.read') ? (
          <ListRow
            icon={RECORD_ICONS.bom}
            tone="violet"
            title={t('items.bom')}
            onPress={() => navigation.push('Bom', { id: bomId })}
          />
        ) : null}
        {!bomId && isStocked && item.type !== 'raw' && can('bom.write') && (
          <ListRow
            icon={RECORD_ICONS.bom}
            tone="violet"
            title={t('items.createBom')}
            onPress={() => navigation.push('BomEditor', { itemId })}
          />
        )}
        {isStocked && can('bom.read') && (
          <ListRow
            icon="source-merge"
            tone="violet"
            title={t('items.whereUsed')}
            onPress={() => navigation.push('WhereUsed', { itemId })}
          />
        )}
        {isStocked && can('quality.write') && (
          <ListRow
            icon={RECORD_ICONS.inspection}
            tone="cyan"
            title={t('items.inspectionChecks')}
            onPress={() => navigation.push('InspectionTemplate', { itemId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
