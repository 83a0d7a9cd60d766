import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

import { useTheme } from '@/hooks/use-theme';

/** Level M survives damage to 15% of a code. */
const ERROR_CORRECTION_M = 0;

/** A code is dark on white in both themes, because many scanners cannot read an inverted one. */
export function QrCode({ content, size }: { content: string; size: number }) {
  const { colors } = useTheme();
  const modules = toQR(content, ERROR_CORRECTION_M);
  const rowLength = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % rowLength} ${Math.floor(index / rowLength)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${rowLength} ${rowLength}`}>
      <Rect width={rowLength} height={rowLength} fill={colors.labelPaper} />
      <Path testID="qr-modules" d={squares.join('')} fill={colors.labelInk} />
    </Svg>
  );
}
