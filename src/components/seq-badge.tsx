import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './ui';

/** An operation's number in its routing. */
export function SeqBadge({ seq, tone = 'violet' }: { seq: number; tone?: Tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].pill }]}>
      <Text variant="caption" weight="bold" tone={tone} isNumeric>
        {seq}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
