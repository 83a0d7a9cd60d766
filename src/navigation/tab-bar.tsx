import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { useOpenTaskCount } from '@/services/tasks';

import { TAB_ICONS, TAB_ROOTS, type TabRoot } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const badgeCounts: Partial<Record<TabRoot, number>> = { Tasks: useOpenTaskCount() };
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.outline,
          paddingBottom: Math.max(insets.bottom, spacing.xs),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const root = TAB_ROOTS[index] ?? 'Home';
        const selectTab = () => {
          // The event makes the selected tab's stack return to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (index !== state.index) navigation.navigate(route.name);
        };
        return (
          <TabButton
            key={route.key}
            root={root}
            isSelected={index === state.index}
            badgeCount={badgeCounts[root]}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

interface TabButtonProps {
  root: TabRoot;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

function TabButton({ root, isSelected, badgeCount = 0, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`home.tabs.${root}`);
  const isScan = root === 'Scan';
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          isSelected && { backgroundColor: colors.primaryContainer },
          isScan && { backgroundColor: colors.brand },
        ]}
      >
        <Icon name={TAB_ICONS[root]} size={24} color={isScan ? 'onBrand' : color} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.card }]}>
            <Text variant="label" weight="bold" color="onPrimary" maxFontSizeMultiplier={1}>
              {badgeCount > 99 ? '99+' : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingTop: 6, paddingHorizontal: spacing.xs },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', gap: 2 },
  indicator: { width: 56, height: 30, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -4,
    left: 30,
    minWidth: 20,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    alignItems: 'center',
  },
});
