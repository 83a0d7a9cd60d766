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

const ROW_HEIGHT = 24;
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
  onPress: () => void;
}

/** What is owed, by days overdue. The rows are too low to be touch targets, so the whole chart is one button. */
export function AgingCard({ summary, selectedBucket, onPress }: AgingCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <Touchable aria-label={[t('finance.aging.open'), ...descriptions].join('. ')} onPress={onPress}>
        {summary.aging.map(({ bucket, amount }) => (
          <Row
            key={bucket}
            style={[styles.row, bucket === selectedBucket && { backgroundColor: colors.primaryContainer }]}
          >
            <AlignedText text={t(`finance.aging.${bucket}`)} widestText={t('finance.aging.not_due')} />
            <Column flex={1}>
              <ProgressBar
                height={BAR_HEIGHT}
                total={largest}
                segments={[{ value: amount, tone: BUCKET_TONES[bucket] }]}
              />
            </Column>
            <AlignedText isAmount text={formatMoney(amount)} widestText={formatMoney(largest)} />
          </Row>
        ))}
      </Touchable>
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
    marginHorizontal: -spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  spacer: { height: 0, opacity: 0, paddingHorizontal: 2 },
});
