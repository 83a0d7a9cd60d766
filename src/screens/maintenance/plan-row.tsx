import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import type { MaintenancePlan } from '@/services/generated';

import { describeInterval, describeNextService, getElapsedShare } from './descriptions';

/** A plan, with a bar that fills until it is due. */
export function PlanRow({ plan, onPress }: { plan: MaintenancePlan; onPress: (() => void) | undefined }) {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <Column gap="xs" flex={1}>
        <Text weight="semibold">{plan.title}</Text>
        <ProgressBar
          height={8}
          total={1}
          segments={[{ value: getElapsedShare(plan), tone: plan.is_due ? 'amber' : 'blue' }]}
        />
        <Row wrap gap="xs" justify="space-between">
          <Text variant="meta" color="textSecondary">
            {describeInterval(plan)}
          </Text>
          <Text variant="meta" weight="semibold" tone={plan.is_due ? 'amber' : undefined}>
            {plan.is_due ? t('maintenance.dueNow') : describeNextService(plan)}
          </Text>
        </Row>
      </Column>
      {onPress && <Icon name="chevron-right" color="controlOutline" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
});
