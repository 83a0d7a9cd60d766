import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row, SummaryCard, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/metrics';
import { useMe } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { getToday } from '@/lib/dates';
import { formatDate, formatMoney, formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Dashboard } from '@/services/generated';

export function DashboardTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = useMe();
  const heading = dashboard.open_orders_value
    ? ({
        icon: 'cart',
        overline: t('home.openOrdersValue'),
        figure: formatMoney(dashboard.open_orders_value),
        figureCaption: t('home.orderCount', { count: dashboard.open_order_count ?? 0 }),
        onPress: () => navigation.navigate('SalesOrders', { status: 'open' }),
      } as const)
    : ({
        icon: 'factory',
        overline: formatDate(getToday(), { weekday: 'long', month: 'long', day: 'numeric' }),
        title: name,
      } as const);

  return (
    <SummaryCard {...heading}>
      <Row wrap align="stretch">
        <Tile
          count={dashboard.late_work_order_count}
          label={t('home.lateWorkOrders')}
          icon="clock-alert"
          tone="red"
          onPress={() => navigation.navigate('WorkOrders', { status: 'late' })}
        />
        <Tile
          count={dashboard.below_reorder_point_count}
          label={t('home.belowReorderPoint')}
          icon="archive-arrow-down"
          tone="amber"
          onPress={() => navigation.navigate('Items', { status: 'below_reorder_point' })}
        />
        <Tile
          count={dashboard.open_non_conformance_count}
          label={t('home.openNonConformances')}
          icon="alert-decagram"
          tone="violet"
          onPress={() => navigation.navigate('NonConformances', { status: 'open' })}
        />
        <Tile
          count={dashboard.overdue_maintenance_count}
          label={t('home.overdueMaintenance')}
          icon="wrench"
          tone="cyan"
          onPress={() => navigation.navigate('MaintenanceJobs', { status: 'overdue' })}
        />
      </Row>
    </SummaryCard>
  );
}

interface TileProps {
  /** Undefined if the role may not read the list. */
  count: number | undefined;
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function Tile({ count, label, icon, tone: activeTone, onPress }: TileProps) {
  const { tones } = useTheme();
  if (count === undefined) return null;
  const tone = count > 0 ? activeTone : 'slate';
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tones[tone].tile, borderColor: tones[tone].outline }]}
    >
      <Row justify="space-between">
        <Text variant="heading" tone={tone} isNumeric>
          {formatNumber(count)}
        </Text>
        <Icon name={icon} tone={tone} />
      </Row>
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 58,
    borderRadius: radii.tile,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  label: { marginRight: -6, letterSpacing: -0.1 },
});
