import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListRow, Row, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { useAppNavigation } from '@/navigation/hooks';
import type { SetupProgress } from '@/services/generated';

const STEPS = [
  { name: 'has_item', icon: 'archive', tone: 'blue', route: 'ItemEditor' },
  { name: 'has_partner', icon: 'account-group', tone: 'cyan', route: 'PartnerEditor' },
  { name: 'has_bom', icon: 'file-tree', tone: 'violet', route: 'BomEditor' },
  { name: 'has_stock', icon: 'warehouse', tone: 'green', route: 'StockCount' },
  { name: 'has_colleague', icon: 'account-plus', tone: 'amber', route: 'UserEditor' },
] as const;

/** The set-up checklist. It draws nothing once every step is done. */
export function SetupCard({ progress }: { progress: SetupProgress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const openSteps = STEPS.filter(({ name }) => !progress[name]);
  const [nextStep, ...laterSteps] = openSteps;
  if (!nextStep) return null;
  const doneCount = STEPS.length - openSteps.length;

  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.inset}>
        <Text role="heading" variant="title" weight="bold">
          {t('home.getSetUp')}
        </Text>
        <Text variant="meta" color="textSecondary">
          {t('home.stepsDone', { done: doneCount, total: STEPS.length })}
        </Text>
      </Row>
      <Row gap="xs" style={styles.inset}>
        {STEPS.map(({ name }, index) => (
          <View
            key={name}
            style={[styles.segment, { backgroundColor: index < doneCount ? colors.primary : colors.outline }]}
          />
        ))}
      </Row>
      <Touchable
        aria-label={t(`home.steps.${nextStep.name}`)}
        onPress={() => navigation.navigate(nextStep.route)}
        style={[styles.nextStep, { backgroundColor: colors.primary }]}
      >
        <View style={[styles.nextIcon, { backgroundColor: colors.onPrimary }]}>
          <Icon name={nextStep.icon} color="primary" />
        </View>
        <Text variant="title" weight="bold" color="onPrimary" style={styles.nextLabel}>
          {t(`home.steps.${nextStep.name}`)}
        </Text>
        <Icon name="arrow-right" size={24} color="onPrimary" />
      </Touchable>
      <View>
        {laterSteps.map(({ name, icon, tone, route }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`home.steps.${name}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xs, gap: 10 },
  inset: { paddingHorizontal: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
  nextStep: {
    minHeight: 66,
    marginBottom: -6,
    borderRadius: radii.tile,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  nextIcon: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nextLabel: { flex: 1 },
});
