import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import type { ColorRole, Tone } from '@/constants/colors';
import { radii, sizes } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Overrides color. */
  tone?: Tone;
}

export function Icon({ name, size = 20, color = 'textSecondary', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />;
}

export function IconBadge({ name, tone = 'slate' }: { name: IconName; tone?: Tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].pill }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    borderRadius: radii.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
