import { ScrollView, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Fills its width with the options, and scrolls if they need more. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.control, { backgroundColor: colors.input, borderColor: colors.outline }]}
      contentContainerStyle={styles.segments}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.card, borderColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="meta" weight="semibold" color={color} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 0, flexShrink: 0, borderRadius: radii.control, borderWidth: 1 },
  segments: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touch - 8,
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: 'transparent',
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
