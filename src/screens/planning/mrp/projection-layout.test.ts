import { layOutProjection, pickDatedSteps } from './projection-layout';

const PLOT = { left: 0, right: 100, top: 0, bottom: 300 };
const buildPoint = (day: number, qty: string, acceptedQty = qty) => ({
  date: `2027-01-${day}`,
  qty,
  qty_if_accepted: acceptedQty,
});

test('layOutProjection scales the lowest and highest balance to the edges of the plot', () => {
  const actual = layOutProjection([buildPoint(10, '200'), buildPoint(20, '-100', '50')], '50', PLOT);

  expect(actual.steps).toMatchObject([{ y: 0 }, { y: 300, acceptedY: 150 }]);
  expect(actual.ticks.map(({ value }) => value)).toEqual([-100, 0, 100, 200]);
});

test('layOutProjection draws a single balance of 0 across the whole plot', () => {
  expect(layOutProjection([buildPoint(10, '0')], '0', PLOT).steps).toMatchObject([{ startX: 0, endX: 100, y: 300 }]);
});

test('pickDatedSteps drops the dates that would overlap the first or the last', () => {
  const { steps } = layOutProjection(
    [10, 11, 20, 29, 30].map((day) => buildPoint(day, '1')),
    '0',
    PLOT,
  );

  expect(pickDatedSteps(steps, 20).map(({ date }) => date)).toEqual(['2027-01-10', '2027-01-20', '2027-01-30']);
});
