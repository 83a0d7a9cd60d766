import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SeqBadge } from '@/components/seq-badge';
import { Button, ListRow, Pill, Row, RowGroup, Section } from '@/components/ui';
import { formatMinutes, formatSeconds } from '@/lib/durations';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { WorkOrder, WorkOrderComponent, WorkOrderOperation } from '@/services/generated';
import { getServerTime } from '@/stores/connection';

import { getOperationName, getWorkCentreName, OPERATION_STATUS_TONES } from './labels';
import { getUnissuedQty } from './materials';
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
  const isStarted = operation.status !== 'waiting';
  const openOperation = () => navigation.push('Operation', { workOrderId: order.id, seq: String(operation.seq) });
  return (
    <ListRow
      leading={<SeqBadge seq={operation.seq} tone={OPERATION_STATUS_TONES[operation.status]} />}
      title={getOperationName(operation)}
      subtitle={joinParts(
        getWorkCentreName(operation),
        workedSeconds > 0
          ? t('production.operation.timeOfPlanned', { actual: formatSeconds(workedSeconds), planned })
          : Big(operation.planned_minutes).gt(0) && planned,
        Big(operation.scrap_qty).gt(0) && t('production.bookings.scrap', { qty: formatQty(operation.scrap_qty) }),
      )}
      value={isStarted ? t('production.bookings.good', { qty: formatQty(operation.good_qty) }) : undefined}
      valueCaption={t(`production.operation.statuses.${operation.status}`)}
      onPress={order.released_at ? openOperation : undefined}
    />
  );
}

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
        <Row>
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
