import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useCan, useSite } from '@/hooks/use-session';
import { createMrpRun, type MrpSuggestion } from '@/services/generated';
import { type SuggestionFilter, useSuggestions } from '@/services/planning';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { HorizonSheet } from './horizon-sheet';
import { MrpFooter } from './mrp-footer';
import { MrpHeader } from './mrp-header';
import { SuggestionRow } from './suggestion-row';
import { type ActionFilter, getGroupKey } from './suggestions';

const DEFAULT_HORIZON_DAYS = 30;
const VIEWS = ['open', 'overdue', 'accepted', 'dismissed'] as const;
type ViewName = (typeof VIEWS)[number];

const getViewFilter = (view: ViewName): SuggestionFilter =>
  view === 'overdue' ? { status: 'open', is_overdue: true } : { status: view };

export function MrpScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const canWrite = useCan()('mrp.write');
  const search = useSearch();
  const [actionFilter, setActionFilter] = useState<ActionFilter>('all');
  const [view, setView] = useState<ViewName>('open');
  const [openSheet, setOpenSheet] = useState<'horizon' | 'view'>();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const action = actionFilter === 'all' ? undefined : actionFilter;
  const query = useSuggestions({ ...getViewFilter(view), action, q: search.query });
  const run = query.data?.pages[0]?.run;
  const horizonDays = run?.horizon_days ?? DEFAULT_HORIZON_DAYS;
  const suggestions = query.data?.pages.flatMap((page) => page.data) ?? [];
  const groups = groupBy(suggestions, getGroupKey);
  const isNarrowed = view !== 'open' || search.query !== undefined;

  const runCreation = useCommand(
    (horizon_days: number, options) => createMrpRun({ body: { site_id: site.id, horizon_days }, ...options }),
    {
      onSuccess: ({ suggestion_count }) =>
        showToast({ message: t('planning.mrp.finished', { count: suggestion_count }) }),
    },
  );
  const selectSuggestions = (changed: MrpSuggestion[], isSelected: boolean) => {
    const ids = new Set(selectedIds);
    for (const { id } of changed) ids[isSelected ? 'add' : 'delete'](id);
    setSelectedIds(ids);
  };
  const closeSheet = () => setOpenSheet(undefined);

  const viewButton = (
    <IconButton
      isTonal
      icon={view === 'open' ? 'filter-variant' : 'filter-check'}
      label={`${t('planning.mrp.show')}: ${t(`planning.mrp.views.${view}`)}`}
      onPress={() => setOpenSheet('view')}
    />
  );
  const rerunButton = (
    <IconButton
      icon="refresh"
      label={t('planning.mrp.rerun')}
      disabled={runCreation.isPending}
      onPress={() => runCreation.run(horizonDays)}
    />
  );

  return (
    <Screen title={t('planning.mrp.title')} actions={canWrite && run && rerunButton}>
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('planning.mrp.searchPlaceholder')}
        searchAccessory={viewButton}
        isFiltered={view !== 'open' || action !== undefined}
        header={
          run && (
            <MrpHeader
              run={run}
              hasCounts={!isNarrowed}
              actionFilter={actionFilter}
              onActionFilterChange={setActionFilter}
              onHorizonPress={canWrite ? () => setOpenSheet('horizon') : undefined}
            />
          )
        }
        renderRow={(suggestion) => (
          <SuggestionRow
            suggestion={suggestion}
            group={groups[getGroupKey(suggestion)] ?? []}
            selectedIds={selectedIds}
            onSelect={selectSuggestions}
          />
        )}
        empty={{
          icon: run ? 'check' : 'lightbulb-on',
          title: t(run ? 'planning.mrp.coveredTitle' : 'planning.mrp.noRunTitle'),
          message: t(run ? 'planning.mrp.coveredMessage' : 'planning.mrp.noRunMessage'),
          actions: (
            <>
              {canWrite && (
                <Button
                  icon="play"
                  label={t('planning.mrp.run')}
                  isPending={runCreation.isPending}
                  onPress={() => setOpenSheet('horizon')}
                />
              )}
              {run && run.suggestion_count > 0 && (
                <Button variant="text" label={t('planning.mrp.showAccepted')} onPress={() => setView('accepted')} />
              )}
            </>
          ),
        }}
      />
      {run && canWrite && (
        <MrpFooter
          run={run}
          action={action}
          offersAll={!isNarrowed}
          selection={suggestions.filter(({ id, state }) => state === 'open' && selectedIds.has(id))}
        />
      )}
      {openSheet === 'horizon' && (
        <HorizonSheet horizonDays={horizonDays} onRun={runCreation.run} onClose={closeSheet} />
      )}
      {openSheet === 'view' && (
        <OptionSheet
          title={t('planning.mrp.show')}
          options={VIEWS.map((value) => ({ value, label: t(`planning.mrp.views.${value}`) }))}
          value={view}
          onChange={setView}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
