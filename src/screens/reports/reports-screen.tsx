import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/screen';
import { OfflineBanner } from '@/components/state-view';
import { ListRow, RowGroup } from '@/components/ui';
import { useCan, useSite } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import type { ReportName } from '@/services/generated';
import { useReport } from '@/services/reports';

import { REPORT_KINDS } from './report-kinds';
import { formatFigure } from './report-text';

export function ReportsScreen() {
  const { t } = useTranslation();
  const canReadCost = useCan()('cost.read');
  const names = (Object.keys(REPORT_KINDS) as ReportName[]).filter(
    (name) => canReadCost || !REPORT_KINDS[name].needsCostRead,
  );
  return (
    <Screen title={t('reports.title')}>
      <ScrollContent>
        <OfflineBanner updatedAt={0} />
        {names.map((name) => (
          <ReportCard key={name} name={name} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

/** Loads the report as it first opens, so the tap shows it at once. */
function ReportCard({ name }: { name: ReportName }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const report = useReport(name, { site_id: useSite().id }).data?.pages[0];
  const { icon, tone } = REPORT_KINDS[name];
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`reports.names.${name}`)}
        subtitle={t(name === 'stock-value' ? 'common.today' : 'reports.lastTwelveMonths')}
        value={report && formatFigure(report, report.total)}
        onPress={() => navigation.navigate('Report', { name })}
      />
    </RowGroup>
  );
}
