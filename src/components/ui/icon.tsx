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

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  /** Strengthens the tint, so that the badge stands out on a tile of its own tone. */
  isOnTile?: boolean;
}

export function IconBadge({ name, tone = 'slate', isOnTile }: IconBadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone][isOnTile ? 'outline' : 'pill'] }]}>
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
