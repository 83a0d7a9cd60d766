import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CONTROL_PADDING = 2;
const MAX_WRAPPING_OPTIONS = 5;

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

/** Fills its width with the options. A few wrap if they need more, and many scroll. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const segments = options.map((option) => (
    <Segment
      key={option.value}
      {...option}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <View role="tablist" style={[styles.control, { backgroundColor: colors.input, borderColor: colors.outline }]}>
      {options.length > MAX_WRAPPING_OPTIONS ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {segments}
        </ScrollView>
      ) : (
        segments
      )}
    </View>
  );
}

function Segment({ label, icon, isSelected, onPress }: Option<string> & { isSelected: boolean; onPress: () => void }) {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={CONTROL_PADDING}
      onPress={onPress}
      style={[styles.segment, isSelected && { backgroundColor: colors.card, borderColor: colors.primary }]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="meta" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: CONTROL_PADDING,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  scrollContent: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: '100%',
    minHeight: sizes.touch - 2 * CONTROL_PADDING,
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: 'transparent',
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
