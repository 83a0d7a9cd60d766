import type { TraceStep, TraceStepKind } from '@/services/generated';

import { layOutForward, layOutSteps, type TraceRow } from './trace-layout';

function buildStep(kind: TraceStepKind, depth: number): TraceStep {
  return { kind, depth, item_id: 'item', sku: 'RIM', item_name: 'Rim', unit: 'ea', lot: 'L1', qty: '1' };
}

const formatRows = (rows: TraceRow[]) =>
  rows.map(({ step, continuedLevels }) => `${continuedLevels.length} ${step.kind}`);

test('layOutForward keeps a chain in one column and indents its branches', () => {
  const forward = [
    buildStep('used_by', 0),
    buildStep('output_lot', 1),
    buildStep('shipment', 2),
    buildStep('stock', 2),
    buildStep('stock', 0),
  ];

  const actual = layOutForward({ backward: [buildStep('receipt', 0)], forward });

  expect(formatRows(actual)).toEqual(['0 receipt', '0 used_by', '0 output_lot', '1 shipment', '1 stock']);
});

test('layOutSteps continues a line past the descendants of every branch but the last', () => {
  const steps = [
    buildStep('made_by', 0),
    buildStep('input_lot', 1),
    buildStep('receipt', 2),
    buildStep('input_lot', 1),
  ];

  expect(layOutSteps(steps).map(({ continuedLevels }) => continuedLevels)).toEqual([[], [true], [true], [false]]);
});
