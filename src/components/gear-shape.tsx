import range from 'lodash/range';
import { Circle, G, Rect } from 'react-native-svg';

const TOOTH_COUNT = 8;

interface GearShapeProps {
  x: number;
  y: number;
  radius: number;
  fill: string;
  holeFill: string;
}

export function GearShape({ x, y, radius, fill, holeFill }: GearShapeProps) {
  const toothWidth = radius * 0.42;
  return (
    <G transform={`translate(${x} ${y})`}>
      {range(TOOTH_COUNT).map((index) => (
        <Rect
          key={index}
          x={-toothWidth / 2}
          y={-radius}
          width={toothWidth}
          height={radius}
          rx={radius * 0.1}
          fill={fill}
          transform={`rotate(${(index * 360) / TOOTH_COUNT})`}
        />
      ))}
      <Circle r={radius * 0.76} fill={fill} />
      <Circle r={radius * 0.32} fill={holeFill} />
    </G>
  );
}
