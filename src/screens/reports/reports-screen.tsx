import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FreshnessNotices } from '@/components/freshness-notices';
import { Screen, ScrollContent } from '@/components/screen';
import { Card, Column, Icon, IconBadge, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useCan, useSite } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import type { ReportName } from '@/services/generated';
import { useReport } from '@/services/reports';

import { REPORT_KINDS } from './report-kinds';
import { formatFigure } from './report-text';
import { TrendBars } from './trend-bars';

export function ReportsScreen() {
  const { t } = useTranslation();
  const canReadCost = useCan()('cost.read');
  const names = (Object.keys(REPORT_KINDS) as ReportName[]).filter(
    (name) => canReadCost || !REPORT_KINDS[name].needsCostRead,
  );
  // One report stands for all in the notices, so that a failure is shown once.
  const firstReport = useReport('sales-by-month', { site_id: useSite().id });
  const refreshControl = useRefreshControl();
  return (
    <Screen title={t('reports.title')}>
      <ScrollContent refreshControl={refreshControl}>
        <FreshnessNotices query={firstReport} />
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
  const { icon, tone, isBalance } = REPORT_KINDS[name];
  return (
    <Card onPress={() => navigation.navigate('Report', { name })}>
      <Row gap="md">
        <IconBadge name={icon} tone={tone} />
        <Column gap="none" flex={1}>
          <Text weight="semibold">{t(`reports.names.${name}`)}</Text>
          <Text variant="meta" color="textSecondary">
            {t(isBalance ? 'common.today' : 'reports.lastTwelveMonths')}
          </Text>
        </Column>
        <Icon name="chevron-right" color="controlOutline" />
      </Row>
      <Row wrap gap="md" align="flex-end" justify="space-between" style={styles.figures}>
        <Text variant="figure" isNumeric>
          {report ? formatFigure(report, report.total) : '–'}
        </Text>
        {report && !isBalance && <TrendBars points={report.points} tone={tone} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { minHeight: 44, alignContent: 'flex-end', paddingHorizontal: spacing.xs },
});
