import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

interface ChoiceChipProps {
  label: string;
  role: 'radio' | 'tab';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One of several choices, large enough for a gloved finger. */
export function ChoiceChip({ label, role, isSelected, onPress, style }: ChoiceChipProps) {
  const { colors } = useTheme();
  const isRadio = role === 'radio';
  const restingSurface = isRadio
    ? { backgroundColor: colors.input, borderColor: colors.input }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  const surface = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : restingSurface;
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(isRadio ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
      onPress={onPress}
      style={[styles.chip, surface, style]}
    >
      {isSelected && isRadio && <Icon name="check-circle" size={20} color="primary" />}
      <Text variant="title" color={isSelected ? 'primary' : 'text'} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.shopFloorTouch,
    minWidth: sizes.shopFloorTouch,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
