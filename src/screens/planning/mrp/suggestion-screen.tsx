import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsedRows } from '@/components/collapsed-rows';
import { RecordDetail } from '@/components/record-detail';
import { Button, FactRow, IconButton, ListRow, Notice, Row, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatMoney, formatNumber, formatPrice, formatQty, joinParts } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import type { MrpExplanation, MrpSuggestion } from '@/services/generated';
import { useExplanation } from '@/services/planning';

import { NettingEquation } from './netting-equation';
import { ProjectionChart } from './projection-chart';
import { CustomerOrderRow, SourceRow } from './source-rows';
import { SuggestionEditSheet } from './suggestion-edit-sheet';
import { describeRounding, describeTiming } from './suggestions';
import { useAcceptance, useDismissal } from './use-acceptance';
import { useSourceLink } from './use-source-link';

export function SuggestionScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'MrpSuggestion'>();
  return (
    <RecordDetail
      title={t('planning.suggestion.title')}
      query={useExplanation(id)}
      renderActions={({ suggestion }) =>
        suggestion.allowed_actions.includes('edit') && <EditButton suggestion={suggestion} />
      }
      renderFooter={({ suggestion }) =>
        suggestion.allowed_actions.includes('accept') && <Commands suggestion={suggestion} />
      }
    >
      {(explanation) => (
        <>
          <Outcome suggestion={explanation.suggestion} />
          <Arithmetic suggestion={explanation.suggestion} />
          <ProjectionChart points={explanation.projection} safetyStock={explanation.suggestion.safety_stock} />
          <Sources {...explanation} />
        </>
      )}
    </RecordDetail>
  );
}

function EditButton({ suggestion }: { suggestion: MrpSuggestion }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="pencil" label={t('planning.suggestion.edit')} onPress={() => setIsOpen(true)} />
      {isOpen && <SuggestionEditSheet suggestion={suggestion} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Commands({ suggestion: { id, total_cost } }: { suggestion: MrpSuggestion }) {
  const { t } = useTranslation();
  const acceptance = useAcceptance();
  const dismissal = useDismissal();
  return (
    <Row align="stretch">
      <Button
        flex={1}
        variant="outlined"
        label={t('planning.accept.dismiss')}
        isPending={dismissal.isPending}
        onPress={() => dismissal.run([id])}
      />
      <Button
        flex={2}
        icon="check"
        label={total_cost ? t('planning.accept.withCost', { cost: formatMoney(total_cost) }) : t('planning.accept.one')}
        isPending={acceptance.isPending}
        onPress={() => acceptance.run({ ids: [id] })}
      />
      {acceptance.supplierPicker}
    </Row>
  );
}

function Outcome({ suggestion: { state, order } }: { suggestion: MrpSuggestion }) {
  const { t } = useTranslation();
  const getLink = useSourceLink();
  if (state === 'superseded' || state === 'dismissed')
    return <Notice tone="slate" message={t(`planning.suggestion.${state}`)} />;
  if (!order) return null;
  return (
    <RowGroup tone="green">
      <ListRow
        icon={RECORD_ICONS[order.type]}
        tone="green"
        title={t('planning.suggestion.acceptedAs', { number: order.label })}
        onPress={getLink(order.type, order.id)}
      />
    </RowGroup>
  );
}

function Arithmetic({ suggestion }: { suggestion: MrpSuggestion }) {
  const { t } = useTranslation();
  const getLink = useSourceLink();
  const rounding = describeRounding(suggestion);
  return (
    <SummaryCard
      icon={RECORD_ICONS.mrp_run}
      overline={joinParts(t(`planning.actions.${suggestion.action}`), describeTiming(suggestion))}
      title={suggestion.item_name}
      subtitle={joinParts(
        suggestion.sku,
        t('planning.suggestion.leadTime', { count: suggestion.lead_time_days }),
        suggestion.unit_cost && t('planning.suggestion.unitCost', { cost: formatPrice(suggestion.unit_cost) }),
      )}
      onPress={getLink('item', suggestion.item_id)}
    >
      <NettingEquation suggestion={suggestion} />
      {rounding && <Notice tone="blue" message={rounding} />}
    </SummaryCard>
  );
}

function Sources({ suggestion, demands, supplies, customer_orders }: MrpExplanation) {
  const { t } = useTranslation();
  const getLink = useSourceLink();
  const { unit } = suggestion;
  const hasIndirectOrders = customer_orders.some(({ path }) => path.length > 0);
  return (
    <>
      <Section title={t('planning.suggestion.causedBy')} aside={formatQty(suggestion.gross_qty, unit)}>
        {demands.length === 0 && <Notice tone="slate" message={t('planning.suggestion.onlySafetyStock')} />}
        <CollapsedRows rows={demands} renderRow={(source, index) => <SourceRow key={index} source={source} />} />
      </Section>
      {hasIndirectOrders && (
        <Section title={t('planning.suggestion.customerOrders')} aside={formatNumber(customer_orders.length)}>
          <CollapsedRows
            rows={customer_orders}
            renderRow={(order) => <CustomerOrderRow key={order.id} order={order} />}
          />
        </Section>
      )}
      {supplies.length > 0 && (
        <Section title={t('planning.suggestion.supply')} aside={formatQty(suggestion.supply_qty, unit)}>
          <CollapsedRows rows={supplies} renderRow={(source, index) => <SourceRow key={index} source={source} />} />
        </Section>
      )}
      {suggestion.action === 'buy' && (
        <RowGroup>
          <FactRow
            label={t('planning.suggestion.supplier')}
            value={suggestion.supplier_name ?? t('planning.mrp.noSupplier')}
            onPress={getLink('partner', suggestion.supplier_id)}
          />
        </RowGroup>
      )}
    </>
  );
}
