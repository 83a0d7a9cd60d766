import range from 'lodash/range';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { GearShape } from '@/components/gear-shape';
import { useTheme } from '@/hooks/use-theme';

/** A robot arm over a conveyor that carries material, a part and a finished box. */
export function FactoryIllustration() {
  const { colors, tones } = useTheme();
  const belt = tones.blue.outline;
  return (
    <Svg aria-hidden width="100%" height={140} viewBox="0 0 390 140" preserveAspectRatio="xMidYMax meet">
      <Rect x={24} y={111} width={52} height={10} rx={5} fill={belt} />
      <Rect x={30} y={99} width={52} height={10} rx={5} fill={belt} />
      <Rect x={24} y={87} width={52} height={10} rx={5} fill={colors.chartBar} />
      <GearShape x={132} y={96} radius={25} fill={colors.primary} holeFill={colors.primaryContainer} />
      <Rect x={186} y={77} width={56} height={44} rx={8} fill={colors.card} stroke={colors.primary} strokeWidth={3} />
      <Path
        d="m203 99 8 8 14-16"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M334 104 300 19 214 31" fill="none" stroke={colors.wordmark} strokeWidth={11} strokeLinejoin="round" />
      <Path
        d="M214 34v15m-15 16v-7l15-9 15 9v7"
        fill="none"
        stroke={colors.wordmark}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M308 122a26 26 0 0 1 52 0z" fill={colors.primary} />
      <Circle cx={300} cy={19} r={8} fill={colors.card} stroke={colors.primary} strokeWidth={8} />
      <Circle cx={214} cy={31} r={6} fill={colors.card} stroke={colors.primary} strokeWidth={7} />
      <Circle cx={334} cy={109} r={4} fill={colors.card} />
      <Rect x={-400} y={122} width={1190} height={16} fill={belt} />
      {range(-375, 790, 30).map((x) => (
        <Circle key={x} cx={x} cy={130} r={3.5} fill={colors.card} />
      ))}
    </Svg>
  );
}
