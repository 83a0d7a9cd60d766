import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Gives a number field the width of its content, so that a wrapping row breaks instead of clipping a digit. */
export function FieldSlot({ width, children }: { width: number; children: ReactNode }) {
  return <View style={{ width, flexGrow: 1, flexShrink: 1 }}>{children}</View>;
}
