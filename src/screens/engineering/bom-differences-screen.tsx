import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import { RecordDetail } from '@/components/record-detail';
import {
  Counter,
  CounterRow,
  ListRow,
  Notice,
  Pill,
  RowGroup,
  Section,
  SelectField,
  SummaryCard,
} from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { useBomDifferences, useBoms } from '@/services/engineering';
import type { BomDifferences } from '@/services/generated';

import { type Change, describeLineChange, describeOperationChange } from './bom-changes';

const CHANGE_STYLES = {
  added: { tone: 'green', icon: 'plus' },
  changed: { tone: 'amber', icon: 'pencil' },
  removed: { tone: 'red', icon: 'minus' },
} as const;

export function BomDifferencesScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'BomDifferences'>();
  const [baseId, setBaseId] = useState<string>();
  return (
    <RecordDetail title={t('engineering.differences.changes')} query={useBomDifferences(id, baseId)}>
      {(differences) => (
        <>
          <SummaryCard
            icon="compare-horizontal"
            overline={differences.sku}
            title={differences.item_name}
            subtitle={t('engineering.differences.sinceRevision', { revision: differences.revision })}
          >
            <BaseField bomId={id} differences={differences} onChange={setBaseId} />
            <CostCounters differences={differences} />
          </SummaryCard>
          {!differences.base_id && <Notice tone="blue" message={t('engineering.differences.firstRevision')} />}
          {differences.lines.length + differences.operations.length === 0 && (
            <Notice tone="green" message={t('engineering.differences.noChanges')} />
          )}
          <ChangeSection title={t('engineering.bom.components')} changes={differences.lines.map(describeLineChange)} />
          <ChangeSection
            title={t('engineering.bom.routing')}
            changes={differences.operations.map(describeOperationChange)}
          />
        </>
      )}
    </RecordDetail>
  );
}

interface BaseFieldProps {
  bomId: string;
  differences: BomDifferences;
  onChange: (baseId: string) => void;
}

function BaseField({ bomId, differences, onChange }: BaseFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const revisions = useBoms({ item_id: differences.item_id }).data?.pages.flatMap((page) => page.data) ?? [];
  const options = revisions
    .filter(({ id }) => id !== bomId)
    .map(({ id, revision, status }) => ({
      value: id,
      label: t('engineering.differences.revision', { revision }),
      description: t(`engineering.bom.statuses.${status}`),
    }));
  if (options.length === 0) return null;
  const label = t('engineering.differences.base');
  return (
    <>
      <SelectField
        label={label}
        text={options.find(({ value }) => value === differences.base_id)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={differences.base_id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function CostCounters({ differences }: { differences: BomDifferences }) {
  const { t } = useTranslation();
  const { rolled_up_cost: cost, base_rolled_up_cost: baseCost, base_revision: baseRevision, revision } = differences;
  if (cost === undefined || baseCost === undefined || baseRevision === undefined) return null;
  const change = Big(cost).minus(baseCost);
  return (
    <CounterRow>
      <Counter
        tone="slate"
        label={t('engineering.differences.revisionCost', { revision: baseRevision })}
        value={formatMoney(baseCost)}
      />
      <Counter tone="blue" label={t('engineering.differences.revisionCost', { revision })} value={formatMoney(cost)} />
      <Counter
        tone={change.gt(0) ? 'amber' : 'green'}
        label={t('engineering.differences.costChange')}
        value={(change.gt(0) ? '+' : '') + formatMoney(change)}
      />
    </CounterRow>
  );
}

function ChangeSection({ title, changes }: { title: string; changes: Change[] }) {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  return (
    <Section title={title} aside={String(changes.length)}>
      <RowGroup>
        {changes.map(({ kind, name, detail }, index) => (
          <ListRow
            key={index}
            {...CHANGE_STYLES[kind]}
            title={name}
            subtitle={detail}
            trailing={<Pill tone={CHANGE_STYLES[kind].tone} label={t(`engineering.differences.${kind}`)} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
