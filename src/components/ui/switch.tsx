import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

/** The drawing of a switch; its row is the control. */
export function Switch({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const track = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' as const }
    : { backgroundColor: colors.input, borderColor: colors.controlOutline, paddingLeft: 5 };
  const thumb = isOn
    ? { width: 24, backgroundColor: colors.onPrimary }
    : { width: 16, backgroundColor: colors.controlOutline };
  return (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, thumb]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: radii.pill, borderWidth: 2, padding: 2, justifyContent: 'center' },
  thumb: { aspectRatio: 1, borderRadius: radii.pill },
});
