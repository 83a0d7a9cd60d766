import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/bar-chart';
import { Card, FactRow, Pill, Row, RowGroup, SummaryCard, Text } from '@/components/ui';
import { formatDate, formatMoney } from '@/lib/format';
import type { Report } from '@/services/generated';

import { REPORT_KINDS } from './report-kinds';
import { computeChange, describeBasis, describePoint, formatFigure } from './report-text';

const MAX_AXIS_LABEL_COUNT = 6;

export function ReportSummary({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { icon, goodDirection, isBalance } = REPORT_KINDS[report.name];
  const change = computeChange(report);
  const previous = formatFigure(report, report.previous_total);
  const directedTone = change?.sign === goodDirection ? 'green' : 'red';

  return (
    <>
      <SummaryCard
        icon={icon}
        overline={
          isBalance
            ? t('reports.atEndOf', { date: formatDate(report.to) })
            : `${formatDate(report.from)} – ${formatDate(report.to)}`
        }
        figure={formatFigure(report, report.total)}
        subtitle={describeBasis(report, report.total)}
      >
        {change && (
          <Row wrap>
            <Pill label={change.text} tone={goodDirection && change.sign !== 0 ? directedTone : 'slate'} />
            <Text variant="meta" color="textSecondary">
              {isBalance
                ? t('reports.valueBefore', { value: previous, date: formatDate(report.from) })
                : t('reports.previousPeriod', { value: previous })}
            </Text>
          </Row>
        )}
      </SummaryCard>
      {report.work_in_progress_value ? (
        <RowGroup>
          <FactRow label={t('reports.workInProgress')} value={formatMoney(report.work_in_progress_value)} />
        </RowGroup>
      ) : null}
      {report.points.some(({ figure }) => Number(figure.value)) && (
        <ReportChart key={report.from + report.to} report={report} />
      )}
    </>
  );
}

function ReportChart({ report }: { report: Report }) {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const { points } = report;
  const shownPoint = points[selectedIndex ?? points.length - 1];
  const labelStep = Math.ceil(points.length / MAX_AXIS_LABEL_COUNT);
  const bars = points.map((point, index) => ({
    value: point.figure.value === undefined ? undefined : Number(point.figure.value),
    description: `${describePoint(point).name}: ${formatFigure(report, point.figure)}`,
    axisLabel: (points.length - 1 - index) % labelStep === 0 ? describePoint(point).axisLabel : undefined,
  }));
  return (
    <Card>
      {shownPoint && (
        <Row wrap justify="space-between">
          <Text weight="bold">{describePoint(shownPoint).name}</Text>
          <Text weight="bold" color="primary" isNumeric>
            {formatFigure(report, shownPoint.figure)}
          </Text>
        </Row>
      )}
      <BarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </Card>
  );
}
