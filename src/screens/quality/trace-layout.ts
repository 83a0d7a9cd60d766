import type { LotTrace, TraceStep } from '@/services/generated';

interface TraceNode {
  step: TraceStep;
  children: TraceNode[];
}

export interface TraceRow {
  step: TraceStep;
  /** One entry per level of indentation: whether that level's line continues below this row. */
  continuedLevels: boolean[];
  /** How the row joins its parent: from above in the same column, or by a branch from the column before. */
  connector: 'none' | 'straight' | 'branch';
  hasLineBelow: boolean;
}

function buildForest(steps: TraceStep[]): TraceNode[] {
  const roots: TraceNode[] = [];
  const path: TraceNode[] = [];
  for (const step of steps) {
    const node = { step, children: [] };
    path.length = step.depth;
    (path.at(-1)?.children ?? roots).push(node);
    path.push(node);
  }
  return roots;
}

/** An only child stays in its parent's column, so a plain chain needs no indentation. */
function layOutNode(node: TraceNode, continuedLevels: boolean[], connector: TraceRow['connector']): TraceRow[] {
  const { step, children } = node;
  const descendants = children.flatMap((child, index) =>
    children.length === 1
      ? layOutNode(child, continuedLevels, 'straight')
      : layOutNode(child, [...continuedLevels, index < children.length - 1], 'branch'),
  );
  return [{ step, continuedLevels, connector, hasLineBelow: children.length > 0 }, ...descendants];
}

export const layOutSteps = (steps: TraceStep[]): TraceRow[] =>
  buildForest(steps).flatMap((node) => layOutNode(node, [], 'none'));

/** Lists the lot's direct origins, with all that came of it under the last. Its own stock is left out. */
export function layOutForward({ backward, forward }: Pick<LotTrace, 'backward' | 'forward'>): TraceRow[] {
  const origins = backward.filter(({ depth }) => depth === 0);
  const destinations = forward.filter(({ kind, depth }) => kind !== 'stock' || depth > 0);
  const depthOffset = origins.length > 0 ? 1 : 0;
  return layOutSteps([...origins, ...destinations.map((step) => ({ ...step, depth: step.depth + depthOffset }))]);
}
