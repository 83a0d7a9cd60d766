import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorRole, Tone } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  danger: { background: 'danger', content: 'onDanger' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  outlined: { background: 'card', content: 'primary', border: 'outline' },
  outlinedDanger: { background: 'card', content: 'danger', border: 'outline' },
  text: { content: 'primary' },
} satisfies Record<string, ButtonColors>;

interface ButtonColors {
  background?: ColorRole;
  content: ColorRole;
  border?: ColorRole;
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Overrides the variant's colours. */
  tone?: Tone;
  icon?: IconName;
  /** The Shop Floor size. */
  isLarge?: boolean;
  isPending?: boolean;
  disabled?: boolean;
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone,
  icon,
  isLarge,
  isPending,
  disabled,
  flex,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const { background, content, border }: ButtonColors = VARIANTS[variant];
  const surface = tone
    ? { backgroundColor: tones[tone].pill, borderColor: tones[tone].outline }
    : { backgroundColor: background && colors[background], borderColor: border ? colors[border] : 'transparent' };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, surface, { flex }]}
    >
      {isPending && <ActivityIndicator color={tone ? tones[tone].text : colors[content]} />}
      {icon && !isPending && <Icon name={icon} size={isLarge ? 28 : 20} color={content} tone={tone} />}
      <Text
        variant={isLarge ? 'heading' : 'body'}
        weight={isLarge ? 'bold' : 'semibold'}
        color={content}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Draws the button as a tinted square, as beside a search field. */
  isTonal?: boolean;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  isTonal,
  size = sizes.touch,
  disabled,
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const surface = isTonal && {
    backgroundColor: colors.primaryContainer,
    borderColor: tones.blue.outline,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, { width: size, height: size }, surface]}
    >
      <Icon name={icon} size={size > sizes.control ? 30 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  large: { minHeight: sizes.shopFloorControl, borderRadius: radii.card },
  label: { flexShrink: 1 },
  iconButton: { borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
});
