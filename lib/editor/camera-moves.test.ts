import { toPlan } from '@/lib/geometry/camera';

import { cameraLimits, followFingers } from './camera-moves';

const page = { width: 2000, height: 1000 };
const viewport = { width: 400, height: 600 };
const fitted = { zoom: 0.2, x: 0, y: 200 };
const limits = cameraLimits(page, viewport, fitted);
const pair = (left, right, y) => [
  { x: left, y },
  { x: right, y },
];

test('a pinch keeps the plan under both fingers', () => {
  const [before, after] = [pair(100, 200, 300), pair(40, 340, 350)];
  const camera = followFingers(fitted, limits, before, after);
  for (const i of [0, 1]) expect(toPlan(camera, after[i]).x).toBeCloseTo(toPlan(fitted, before[i]).x);
});

test('the page cannot be panned out of view or zoomed to nothing', () => {
  expect(followFingers(fitted, limits, [{ x: 0, y: 0 }], [{ x: 9000, y: -9000 }])).toEqual({
    zoom: 0.2,
    x: 352,
    y: -152,
  });
  expect(followFingers(fitted, limits, pair(0, 400, 0), pair(200, 200, 0)).zoom).toBe(0.1);
});
