import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Notice, Row, SegmentedControl, SelectField } from '@/components/ui';
import { formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { MrpRun } from '@/services/generated';

import { type ActionFilter, countOpenSuggestions } from './suggestions';

const ACTION_FILTERS = ['all', 'buy', 'make'] as const;
const MAX_NAMED_ITEM_COUNT = 3;

interface MrpHeaderProps {
  run: MrpRun;
  /** False while the run's counts would not match the rows. */
  hasCounts: boolean;
  actionFilter: ActionFilter;
  onActionFilterChange: (filter: ActionFilter) => void;
  onHorizonPress: (() => void) | undefined;
}

export function MrpHeader({ run, hasCounts, actionFilter, onActionFilterChange, onHorizonPress }: MrpHeaderProps) {
  const { t } = useTranslation();
  const options = ACTION_FILTERS.map((value) => {
    const label = t(value === 'all' ? 'common.all' : `planning.actions.${value}`);
    const total = formatNumber(countOpenSuggestions(run, value));
    return { value, label: hasCounts && value !== 'all' ? t('planning.mrp.tabCount', { label, total }) : label };
  });
  return (
    <>
      <Row wrap>
        <Column style={styles.filters}>
          <SegmentedControl options={options} value={actionFilter} onChange={onActionFilterChange} />
        </Column>
        <Column style={styles.horizon}>
          <SelectField
            label={t('planning.mrp.horizon')}
            text={t('common.days', { count: run.horizon_days })}
            disabled={!onHorizonPress}
            onPress={() => onHorizonPress?.()}
          />
        </Column>
      </Row>
      <RunNotices run={run} />
    </>
  );
}

function RunNotices({ run }: { run: MrpRun }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draftNames = run.draft_bom_items.slice(0, MAX_NAMED_ITEM_COUNT).map(({ label }) => label);
  if (run.draft_bom_items.length > MAX_NAMED_ITEM_COUNT) draftNames.push('…');
  const openNotices = () => navigation.navigate('Expedite', { runId: run.id });
  return (
    <>
      {run.expedite_item_count > 0 && (
        <Notice
          tone="red"
          icon="truck-fast"
          message={t('planning.mrp.expedite', { count: run.expedite_item_count })}
          action={<Button variant="text" label={t('planning.mrp.view')} onPress={openNotices} />}
        />
      )}
      {draftNames.length > 0 && <Notice message={t('planning.mrp.draftBoms', { names: draftNames.join(', ') })} />}
      {run.beyond_horizon_line_count > 0 && (
        <Notice tone="slate" message={t('planning.mrp.beyondHorizon', { count: run.beyond_horizon_line_count })} />
      )}
    </>
  );
}

// The horizon moves to its own line when the filters need the width.
const styles = StyleSheet.create({
  filters: { flexGrow: 100, flexShrink: 1 },
  horizon: { flexGrow: 1, flexBasis: 124 },
});
