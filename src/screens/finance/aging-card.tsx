import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, SummaryCard, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatMoney } from '@/lib/format';
import type { AgingBucket, InvoiceSummary } from '@/services/generated';

const ROW_HEIGHT = 28;
const BAR_HEIGHT = 12;

const BUCKET_TONES: Record<AgingBucket, Tone> = {
  not_due: 'blue',
  days_0_to_30: 'amber',
  days_31_to_60: 'amber',
  days_61_to_90: 'red',
  over_90_days: 'red',
};

interface AgingCardProps {
  summary: InvoiceSummary;
  selectedBucket: string;
  onSelect: (bucket: AgingBucket) => void;
}

/** What is owed, by days overdue. Its rows are shortcuts; the filter sheet offers the same buckets at full touch size. */
export function AgingCard({ summary, selectedBucket, onSelect }: AgingCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasCredit = Big(summary.customer_credit).gt(0);
  const largest = summary.aging.reduce((max, { amount }) => (max.gt(amount) ? max : Big(amount)), Big(0));
  const longestLabel = t('finance.aging.not_due');

  return (
    <SummaryCard
      icon={RECORD_ICONS.payment}
      overline={t('finance.aging.overline')}
      figure={formatMoney(summary.open_amount)}
      subtitle={hasCredit ? t('finance.aging.credit', { amount: formatMoney(summary.customer_credit) }) : undefined}
    >
      <Column gap="none">
        {summary.aging.map(({ bucket, amount }) => (
          <Touchable
            key={bucket}
            aria-label={`${t(`finance.filters.${bucket}`)}: ${formatMoney(amount)}`}
            aria-selected={bucket === selectedBucket}
            onPress={() => onSelect(bucket)}
            style={[styles.row, bucket === selectedBucket && { backgroundColor: colors.primaryContainer }]}
          >
            <Row>
              <AlignedText text={t(`finance.aging.${bucket}`)} widestText={longestLabel} />
              <Column flex={1}>
                <ProgressBar
                  height={BAR_HEIGHT}
                  total={largest}
                  segments={[{ value: amount, tone: BUCKET_TONES[bucket] }]}
                />
              </Column>
              <AlignedText isAmount text={formatMoney(amount)} widestText={formatMoney(largest)} />
            </Row>
          </Touchable>
        ))}
      </Column>
    </SummaryCard>
  );
}

/** Takes the width of widestText, so that the bars line up at any text size. */
function AlignedText({ text, widestText, isAmount }: { text: string; widestText: string; isAmount?: boolean }) {
  const weight = isAmount ? 'semibold' : 'regular';
  return (
    <Column gap="none" align={isAmount ? 'flex-end' : 'flex-start'}>
      <Text aria-hidden isNumeric variant="meta" weight={weight} style={styles.spacer}>
        {widestText}
      </Text>
      <Text isNumeric variant="meta" weight={weight} color={isAmount ? 'text' : 'textSecondary'}>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  spacer: { height: 0, opacity: 0, paddingHorizontal: 2 },
});
