import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

const TONES = ['blue', 'violet', 'cyan', 'green', 'amber'] as const;

/** A person's initials, in a colour that follows from the name. */
export function Avatar({ name, isMuted }: { name: string; isMuted?: boolean }) {
  const { tones } = useTheme();
  const characters = Array.from(name);
  const tone = isMuted
    ? 'slate'
    : (TONES[sumBy(characters, (character) => character.codePointAt(0) ?? 0) % TONES.length] ?? 'blue');
  const initials = name
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('');
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: tones[tone].pill }]}>
      <Text variant="meta" weight="bold" tone={tone} maxFontSizeMultiplier={1}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 40, height: 40, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
