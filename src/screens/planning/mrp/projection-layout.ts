import { countDaysBetween } from '@/lib/dates';
import type { ProjectedStock } from '@/services/generated';

/** The share of the plot that the last balance gets, since no later date ends it. */
const LAST_STEP_SHARE = 0.18;

export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A balance as a horizontal line. Floats are exact enough for drawing. */
export interface Step extends ProjectedStock {
  startX: number;
  endX: number;
  y: number;
  acceptedY: number;
}

export interface ProjectionLayout {
  steps: Step[];
  zeroY: number;
  safetyY: number;
  ticks: { value: number; y: number }[];
}

/** Returns 1, 2 or 5 times a power of ten, so that about three intervals cover range. */
function chooseTickInterval(range: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(range / 3));
  return ([1, 2, 5].find((factor) => factor * magnitude >= range / 4) ?? 10) * magnitude;
}

export function layOutProjection(points: ProjectedStock[], safetyStock: string, plot: Plot): ProjectionLayout {
  const values = [0, safetyStock, ...points.flatMap(({ qty, qty_if_accepted }) => [qty, qty_if_accepted])].map(Number);
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum || 1;
  const getY = (value: string | number) => plot.bottom - ((Number(value) - minimum) / range) * (plot.bottom - plot.top);

  const firstDate = points[0]?.date ?? '';
  const dayCount = countDaysBetween(firstDate, points.at(-1)?.date ?? '') || 1;
  const datedWidth = (plot.right - plot.left) * (1 - LAST_STEP_SHARE);
  const getX = (point: ProjectedStock | undefined) =>
    point ? plot.left + (countDaysBetween(firstDate, point.date) / dayCount) * datedWidth : plot.right;

  const interval = chooseTickInterval(range);
  const ticks = [];
  for (let index = Math.ceil(minimum / interval); index * interval <= minimum + range; index += 1)
    ticks.push({ value: index * interval || 0, y: getY(index * interval) });

  const steps = points.map((point, index) => ({
    ...point,
    startX: getX(point),
    endX: getX(points[index + 1]),
    y: getY(point.qty),
    acceptedY: getY(point.qty_if_accepted),
  }));
  return { steps, ticks, zeroY: getY(0), safetyY: getY(safetyStock) };
}

/** Returns the steps whose dates are at least minDistance apart, with the first and the last among them. */
export function pickDatedSteps(steps: Step[], minDistance: number): Step[] {
  const picked: Step[] = [];
  const lastX = steps.at(-1)?.startX ?? 0;
  for (const step of steps) {
    const isClear = step.startX - (picked.at(-1)?.startX ?? -Infinity) >= minDistance;
    if (step.startX === lastX || (isClear && lastX - step.startX >= minDistance)) picked.push(step);
  }
  return picked;
}
