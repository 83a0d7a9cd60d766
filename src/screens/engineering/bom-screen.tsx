import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { SeqBadge } from '@/components/seq-badge';
import { Button, ListRow, Notice, Pill, Row, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { getSiteDate } from '@/lib/dates';
import { formatMinutes } from '@/lib/durations';
import { formatDate, formatMoney, joinParts } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useBom } from '@/services/engineering';
import type { Bom } from '@/services/generated';

import { BomActions, BomFooter, hasFooter } from './bom-commands';
import { BomStatusPill } from './bom-list-row';
import { BomTree } from './bom-tree';
import { CostedRow } from './costed-row';

export function BomScreen() {
  const { t } = useTranslation();
  return (
    <RecordDetail
      title={t('engineering.bom.one')}
      query={useBom(useRouteParams<'Bom'>().id)}
      renderActions={(bom) => <BomActions bom={bom} />}
      renderFooter={(bom) => hasFooter(bom) && <BomFooter bom={bom} />}
    >
      {(bom) => (
        <>
          <BomSummary bom={bom} />
          <Section title={t('engineering.bom.components')} aside={bom.material_cost && formatMoney(bom.material_cost)}>
            {bom.lines.length > 0 ? (
              <BomTree bom={bom} />
            ) : (
              <Notice tone="slate" message={t('engineering.bom.noComponents')} />
            )}
          </Section>
          <Routing bom={bom} />
          <RelatedRecords bom={bom} />
          <RecordLinks type="bom" id={bom.id} />
        </>
      )}
    </RecordDetail>
  );
}

function BomSummary({ bom }: { bom: Bom }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const releasedId = bom.released_bom_id;
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.bom}
        overline={bom.sku}
        title={bom.item_name}
        onPress={() => navigation.push('Item', { id: bom.item_id })}
      >
        <Row wrap>
          <Pill tone="slate" label={t('engineering.bom.revision', { revision: bom.revision })} />
          {bom.status === 'released' && bom.released_at ? (
            <Pill
              tone="blue"
              icon="lock"
              label={t('engineering.bom.releasedOn', { date: formatDate(getSiteDate(bom.released_at)) })}
            />
          ) : (
            <BomStatusPill status={bom.status} />
          )}
        </Row>
      </SummaryCard>
      {bom.status === 'obsolete' && releasedId ? (
        <Notice
          message={t('engineering.bom.obsoleteNotice')}
          action={
            <Button
              variant="text"
              label={t('engineering.bom.openReleased')}
              onPress={() => navigation.replace('Bom', { id: releasedId })}
            />
          }
        />
      ) : null}
    </>
  );
}

function Routing({ bom: { operations, routing_cost: cost } }: { bom: Bom }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpenWorkCentre = useCan()('wo.read');
  if (operations.length === 0) {
    return (
      <Section title={t('engineering.bom.routing')}>
        <Notice tone="slate" message={t('engineering.bom.noRouting')} />
      </Section>
    );
  }
  const minutes = sumDecimals(operations.map((operation) => operation.minutes_per_unit));
  return (
    <Section title={t('engineering.bom.routing')} aside={joinParts(formatMinutes(minutes), cost && formatMoney(cost))}>
      <RowGroup>
        {operations.map(({ id, seq, name, ...operation }) => (
          <CostedRow
            key={id}
            leading={<SeqBadge seq={seq} />}
            title={name || t('production.operation.unnamed', { seq })}
            subtitle={operation.work_centre_name}
            measure={formatMinutes(operation.minutes_per_unit)}
            cost={operation.cost}
            onPress={
              canOpenWorkCentre ? () => navigation.push('WorkCentre', { id: operation.work_centre_id }) : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function RelatedRecords({ bom }: { bom: Bom }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = bom.used_in_count;
  return (
    <RowGroup>
      {bom.allowed_actions.includes('create_work_order') && (
        <ListRow
          icon={RECORD_ICONS.work_order}
          tone="violet"
          title={t('engineering.bom.createWorkOrder')}
          onPress={() => navigation.navigate('WorkOrderEditor', { itemId: bom.item_id })}
        />
      )}
      {bom.revision > 1 && (
        <ListRow
          icon="compare-horizontal"
          title={t('engineering.differences.open', { revision: bom.revision })}
          onPress={() => navigation.push('BomDifferences', { id: bom.id })}
        />
      )}
      <ListRow
        icon="source-merge"
        title={t('engineering.bom.whereUsed')}
        subtitle={count > 0 ? t('engineering.bom.usedIn', { count }) : t('engineering.bom.usedInNone')}
        onPress={() => navigation.push('WhereUsed', { itemId: bom.item_id })}
      />
    </RowGroup>
  );
}
