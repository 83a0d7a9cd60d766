import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole, Tone } from '@/constants/colors';
import { fontFamilies, type FontWeight, MAX_FONT_SCALE, type TextVariant, typeScale } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorRole;
  /** Overrides color. */
  tone?: Tone;
  align?: 'center' | 'right';
  /** For amounts and quantities: tabular figures that neither wrap nor shrink. */
  isNumeric?: boolean;
}

export function Text({ variant = 'body', weight, color = 'text', tone, align, isNumeric, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={isNumeric ? 1 : undefined}
      {...props}
      style={[
        typeScale[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
