import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { IconButton, ListRow, Pill, RowGroup, Section, SegmentedControl } from '@/components/ui';
import { useFileActions } from '@/hooks/use-file-actions';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useMe, useSite } from '@/hooks/use-session';
import { formatDate, formatNumber, formatQty, joinParts } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { getReport, type Report, type ReportGrouping, type ReportRow } from '@/services/generated';
import { useReport } from '@/services/reports';

import { BalanceDateControl, type Period, PeriodControl } from './period-control';
import { REPORT_KINDS } from './report-kinds';
import { ReportSummary } from './report-summary';
import { describeBasis, formatFigure } from './report-text';

export function ReportScreen() {
  const { t } = useTranslation();
  const { name } = useRouteParams<'Report'>();
  const { sites } = useMe();
  const site = useSite();
  const { groupings, isBalance } = REPORT_KINDS[name];
  const [period, setPeriod] = useState<Period>({});
  const [grouping, setGrouping] = useState<ReportGrouping>();
  const [coverage, setCoverage] = useState<'site' | 'all'>('site');
  const filter = { ...period, group_by: grouping, site_id: coverage === 'site' ? site.id : undefined };
  const query = useReport(name, filter);
  const report = query.data?.pages[0];
  const files = useFileActions({
    name: `${name}.csv`,
    mimeType: 'text/csv',
    download: (options) => getReport({ path: { name }, query: { ...filter, format: 'csv' }, ...options }),
  });
  const TimeControl = isBalance ? BalanceDateControl : PeriodControl;
  const coverageOptions = [
    { value: 'site', label: t('reports.thisSite') },
    { value: 'all', label: t('reports.allSites') },
  ] as const;

  return (
    <Screen
      title={t(`reports.names.${name}`)}
      actions={
        <IconButton
          icon="export-variant"
          label={t('reports.exportCsv')}
          disabled={files.isSharing}
          onPress={files.share}
        />
      }
    >
      <RecordList
        query={query}
        getKey={(row) => row.key}
        renderRow={(row) => <>{report && <RowCard report={report} row={row} />}</>}
        empty={{ icon: 'chart-bar', title: t('reports.emptyTitle'), message: t(`reports.emptyMessages.${name}`) }}
        header={
          <>
            <TimeControl period={period} onChange={setPeriod} />
            {sites.length > 1 && <SegmentedControl options={coverageOptions} value={coverage} onChange={setCoverage} />}
            {report && <ReportSummary report={report} />}
            {report && report.row_count > 0 && (
              <Section title={t('reports.rows')} aside={formatNumber(report.row_count)} />
            )}
            {groupings && report && report.row_count > 0 && (
              <SegmentedControl
                options={groupings.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
                value={grouping ?? groupings[0]}
                onChange={setGrouping}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

function RowCard({ report, row }: { report: Report; row: ReportRow }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const isDueLine = report.name === 'on-time-delivery' || report.name === 'supplier-on-time';
  const isOnTime = row.figure.amount === row.figure.base;
  const basis =
    report.name === 'stock-value'
      ? t('reports.onHand', { qty: formatQty(row.figure.base) })
      : describeBasis(report, row.figure);
  return (
    <RowGroup>
      <ListRow
        title={row.label || t('reports.notGiven')}
        subtitle={joinParts(row.date && formatDate(row.date), row.reference, !isDueLine && basis)}
        trailing={
          isDueLine && (
            <Pill tone={isOnTime ? 'green' : 'red'} label={t(isOnTime ? 'reports.onTime' : 'reports.late')} />
          )
        }
        value={isDueLine ? undefined : formatFigure(report, row.figure)}
        onPress={row.record_type && linkTo(row.record_type, row.record_id)}
      />
    </RowGroup>
  );
}
