import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/bar-chart';
import { Card, Row, Text } from '@/components/ui';
import { formatDate, formatQty } from '@/lib/format';
import type { DailyOutput } from '@/services/generated';

const AXIS_DATE_FORMAT = { month: 'short', day: 'numeric' } as const;

export function OutputCard({ days }: { days: DailyOutput[] }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const selectedDay = selectedIndex === undefined ? undefined : days[selectedIndex];
  const total = days.reduce((sum, { qty }) => sum.plus(qty), Big(0));

  const bars = days.map(({ date, qty }, index) => {
    const daysAgo = days.length - 1 - index;
    const weeklyLabel = daysAgo % 7 === 0 ? formatDate(date, AXIS_DATE_FORMAT) : undefined;
    return {
      value: Number(qty),
      description: `${formatDate(date)}: ${formatQty(qty, t('home.units'))}`,
      axisLabel: daysAgo === 0 ? t('common.today') : weeklyLabel,
    };
  });

  return (
    <Card>
      <Row wrap justify="space-between" align="baseline">
        <Text role="heading" weight="bold">
          {selectedDay ? formatDate(selectedDay.date, { weekday: 'short', ...AXIS_DATE_FORMAT }) : t('home.output')}
        </Text>
        <Text weight="bold" isNumeric>
          {formatQty(selectedDay?.qty ?? total)}{' '}
          <Text variant="meta" color="textSecondary">
            {t('home.units')}
          </Text>
        </Text>
      </Row>
      <BarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </Card>
  );
}
