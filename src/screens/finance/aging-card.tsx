import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, SummaryCard, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/metrics';
import { formatMoney } from '@/lib/format';
import type { AgingBucket, InvoiceSummary } from '@/services/generated';

const BAR_HEIGHT = 12;

const BUCKET_TONES: Record<AgingBucket, Tone> = {
  not_due: 'blue',
  days_0_to_30: 'amber',
  days_31_to_60: 'amber',
  days_61_to_90: 'red',
  over_90_days: 'red',
};

/** What is owed, by days overdue. The rows are too low to be touch targets, so the whole chart is one button. */
export function AgingCard({ summary, onPress }: { summary: InvoiceSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const largest = summary.aging.reduce((max, { amount }) => (max.gt(amount) ? max : Big(amount)), Big(0));
  const descriptions = summary.aging.map(
    ({ bucket, amount }) => `${t(`finance.filters.${bucket}`)}: ${formatMoney(amount)}`,
  );

  return (
    <SummaryCard
      icon={RECORD_ICONS.payment}
      overline={t('finance.aging.overline')}
      figure={formatMoney(summary.open_amount)}
    >
      <Touchable
        aria-label={[t('finance.aging.open'), ...descriptions].join('. ')}
        onPress={onPress}
        style={styles.chart}
      >
        <Column>
          {summary.aging.map(({ bucket }) => (
            <Text key={bucket} isNumeric variant="meta" color="textSecondary">
              {t(`finance.aging.${bucket}`)}
            </Text>
          ))}
        </Column>
        <Column flex={1}>
          {summary.aging.map(({ bucket, amount }) => (
            <Column key={bucket} flex={1} justify="center">
              <ProgressBar
                height={BAR_HEIGHT}
                total={largest}
                segments={[{ value: amount, tone: BUCKET_TONES[bucket] }]}
              />
            </Column>
          ))}
        </Column>
        <Column align="flex-end">
          {summary.aging.map(({ bucket, amount }) => (
            <Text key={bucket} isNumeric variant="meta" weight="semibold">
              {formatMoney(amount)}
            </Text>
          ))}
        </Column>
      </Touchable>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ chart: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs } });
