import { StyleSheet, View } from 'react-native';

import { Text } from './ui';
import type { TextProps } from './ui/text';

interface TextRulerProps extends Pick<TextProps, 'variant' | 'weight'> {
  text: string;
  onMeasure: (width: number) => void;
}

/** Reports the width of text on one line at the user's text size, up to its parent's width. It draws nothing. */
export function TextRuler({ text, onMeasure, ...textProps }: TextRulerProps) {
  return (
    <View aria-hidden style={styles.ruler} onLayout={(event) => onMeasure(event.nativeEvent.layout.width)}>
      <Text {...textProps} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', maxWidth: '100%', opacity: 0, pointerEvents: 'none' },
});
