import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Pill, Row, RowGroup, Section } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { WorkOrder, WorkOrderComponent } from '@/services/generated';

import { getUnissuedQty } from './materials';

export function MaterialSection({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const directions = (['issue', 'return'] as const).filter((direction) => order.allowed_actions.includes(direction));
  if (order.components.length === 0) return null;
  return (
    <Section title={t('production.materials.title')} aside={String(order.components.length)}>
      <RowGroup>
        {order.components.map((component) => (
          <MaterialRow key={component.id} order={order} component={component} />
        ))}
      </RowGroup>
      {directions.length > 0 && (
        <Row align="stretch">
          {directions.map((direction) => (
            <Button
              key={direction}
              flex={1}
              variant="outlined"
              label={t(`production.materials.${direction}`)}
              onPress={() => navigation.navigate('WorkOrderMaterials', { id: order.id, direction })}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}

function MaterialRow({ order, component }: { order: WorkOrder; component: WorkOrderComponent }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requiredQty = formatQty(component.required_qty, component.unit);
  const progress = order.released_at
    ? t('production.materials.issuedOf', { issued: formatQty(component.issued_qty), required: requiredQty })
    : t('production.release.shortLine', { required: requiredQty, available: formatQty(component.available_qty) });
  return (
    <ListRow
      title={component.item_name}
      subtitle={progress}
      trailing={!order.ended_at && <ReadinessPill order={order} component={component} />}
      onPress={() => navigation.push('Item', { id: component.item_id })}
    />
  );
}

function ReadinessPill({ order, component }: { order: WorkOrder; component: WorkOrderComponent }) {
  const { t } = useTranslation();
  const unissuedQty = getUnissuedQty(component);
  if (Big(component.short_qty).gt(0)) {
    return <Pill tone="amber" label={t('production.materials.short', { qty: formatQty(component.short_qty) })} />;
  }
  if (!order.released_at) return <Pill tone="green" icon="check" label={t('production.materials.inStock')} />;
  if (unissuedQty.eq(0)) return <Pill tone="green" icon="check" label={t('production.materials.issued')} />;
  return <Pill tone="blue" label={t('production.materials.toIssue', { qty: formatQty(unissuedQty) })} />;
}
