import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';

import { Card, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { fontFamilies, typeScale } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { getToday } from '@/lib/dates';
import { formatDate, formatNumber, formatQty } from '@/lib/format';
import type { ProjectedStock } from '@/services/generated';

import { layOutProjection, pickDatedSteps, type Step } from './projection-layout';

const HEIGHT = 180;
const CHARACTER_WIDTH = 7;
const DATE_LABEL_WIDTH = 48;
const SAFETY_DASHES = '5 4';

interface ProjectionChartProps {
  points: ProjectedStock[];
  safetyStock: string;
}

export function ProjectionChart({ points, safetyStock }: ProjectionChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const summary = t('planning.projection.summary', {
    first: formatQty(points[0]?.qty ?? 0),
    last: formatQty(points.at(-1)?.qty ?? 0),
    accepted: formatQty(points.at(-1)?.qty_if_accepted ?? 0),
  });
  return (
    <Card>
      <Row wrap gap="xs">
        <Text role="heading" weight="bold" style={styles.title}>
          {t('planning.projection.title')}
        </Text>
        <Row gap="md">
          {Number(safetyStock) > 0 && <Legend tone="amber" dashes="4 2" label={t('planning.projection.safety')} />}
          <Legend tone="green" label={t('planning.projection.ifAccepted')} />
        </Row>
      </Row>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <Drawing points={points} safetyStock={safetyStock} width={width} />}
      </View>
    </Card>
  );
}

function Legend({ tone, dashes, label }: { tone: Tone; dashes?: string; label: string }) {
  const { tones } = useTheme();
  return (
    <Row gap="xs">
      <Svg width={16} height={4}>
        <Line x1={0} x2={16} y1={2} y2={2} stroke={tones[tone].bar} strokeWidth={2.5} strokeDasharray={dashes} />
      </Svg>
      <Text variant="caption" weight="regular" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

function Label(props: TextProps) {
  const { colors } = useTheme();
  const { fontSize, fontFamily } = typeScale.label;
  return (
    <SvgText fontSize={fontSize} fontFamily={fontFamily} fill={colors.textSecondary} textAnchor="middle" {...props} />
  );
}

function Drawing({ points, safetyStock, width }: ProjectionChartProps & { width: number }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const largest = Math.max(
    ...points.flatMap(({ qty, qty_if_accepted }) => [Math.abs(+qty), Math.abs(+qty_if_accepted)]),
  );
  const left = (formatNumber(largest, largest < 10 ? 1 : 0).length + 2) * CHARACTER_WIDTH;
  const plot = { left, right: width - 2, top: 20, bottom: HEIGHT - 40 };
  const { steps, ticks, zeroY, safetyY } = layOutProjection(points, safetyStock, plot);
  const acceptedSteps = steps.filter(({ y, acceptedY }) => y !== acceptedY);
  const acceptedPath = acceptedSteps.map(({ acceptedY, endX }) => `V${acceptedY}H${endX}`).join('');
  const [firstAccepted] = acceptedSteps;
  const stepBeforeAccepted = steps[steps.length - acceptedSteps.length - 1] ?? firstAccepted;
  const lastStep = steps.at(-1);

  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={left} x2={plot.right} y1={y} y2={y} stroke={value === 0 ? colors.controlOutline : colors.input} />
          <Label x={left - 6} y={y + 4} textAnchor="end">
            {formatNumber(value)}
          </Label>
        </Fragment>
      ))}
      {steps.map((step, index) => (
        <StepShape key={step.date} step={step} previousY={steps[index - 1]?.y ?? step.y} zeroY={zeroY} />
      ))}
      {Number(safetyStock) > 0 && (
        <Path
          d={`M${left} ${safetyY}H${plot.right}`}
          stroke={tones.amber.bar}
          strokeWidth={1.5}
          strokeDasharray={SAFETY_DASHES}
        />
      )}
      {firstAccepted && lastStep && (
        <>
          <Path
            d={`M${firstAccepted.startX} ${stepBeforeAccepted?.y}${acceptedPath}`}
            stroke={tones.green.bar}
            strokeWidth={2.5}
            strokeLinejoin="round"
            fill="none"
          />
          <Label
            x={plot.right}
            y={lastStep.acceptedY - 6}
            textAnchor="end"
            fill={tones.green.text}
            fontFamily={fontFamilies.bold}
          >
            {formatQty(lastStep.qty_if_accepted)}
          </Label>
        </>
      )}
      {pickDatedSteps(steps, DATE_LABEL_WIDTH).map(({ date, startX }) => (
        <Label key={date} x={startX} y={HEIGHT - 4}>
          {date === getToday() ? t('common.today') : formatDate(date, { month: 'short', day: 'numeric' })}
        </Label>
      ))}
    </Svg>
  );
}

function StepShape({ step, previousY, zeroY }: { step: Step; previousY: number; zeroY: number }) {
  const { colors, tones } = useTheme();
  const { startX, endX, y } = step;
  const isShort = y > zeroY;
  const tone = tones[isShort ? 'red' : 'blue'];
  const figure = formatQty(step.qty);
  const fitsFigure = figure.length * CHARACTER_WIDTH <= endX - startX;
  // The figure goes under a line that has the green line above it.
  const isFigureBelow = isShort || step.acceptedY < y;
  return (
    <>
      <Rect
        x={startX}
        y={Math.min(y, zeroY)}
        width={endX - startX}
        height={Math.abs(y - zeroY)}
        fill={tone.pill}
        opacity={0.75}
      />
      <Path
        d={`M${startX} ${previousY}V${y}H${endX}`}
        stroke={tone.bar}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      {fitsFigure && (
        <Label
          x={(startX + endX) / 2}
          y={isFigureBelow ? y + 15 : y - 6}
          fill={isShort ? tone.text : colors.text}
          fontFamily={fontFamilies.bold}
        >
          {figure}
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  plot: { height: HEIGHT },
});
