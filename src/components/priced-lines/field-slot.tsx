import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const DIGIT_WIDTH = 10;

interface FieldSlotProps {
  /** The width of the field's padding, buttons and suffix. */
  frameWidth: number;
  digitCount: number;
  children: ReactNode;
}

/** Gives a number field the width of its digits, so that a wrapping row breaks instead of clipping one. */
export function FieldSlot({ frameWidth, digitCount, children }: FieldSlotProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ width: frameWidth + digitCount * DIGIT_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 }}>
      {children}
    </View>
  );
}
