import { containsPoint, polygonFault, signedArea } from './polygon';

const ring = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const square = ring([0, 0], [10, 0], [10, 10], [0, 10]);

test('area is positive clockwise on the page', () => {
  expect(signedArea(square)).toBe(100);
  expect(signedArea([...square].reverse())).toBe(-100);
});

test('a point is inside or outside', () => {
  expect(containsPoint(square, { x: 5, y: 5 })).toBe(true);
  expect(containsPoint(square, { x: 15, y: 5 })).toBe(false);
});

test.each([
  ['a square', square, null],
  ['a triangle', ring([0, 0], [10, 0], [0, 10]), null],
  ['a point in the middle of a wall', ring([0, 0], [5, 0], [10, 0], [10, 10]), null],
  ['two points', ring([0, 0], [1, 1]), 'too-few-points'],
  ['points on one line', ring([0, 0], [5, 5], [9, 9]), 'no-area'],
  ['a bow tie', ring([0, 0], [10, 10], [10, 0], [0, 10]), 'crosses-itself'],
  ['a corner that touches a wall', ring([0, 0], [10, 0], [10, 10], [5, 0], [0, 10]), 'crosses-itself'],
  ['a wall that doubles back', ring([0, 0], [10, 0], [5, 0], [5, 5]), 'crosses-itself'],
  ['a repeated corner', ring([0, 0], [10, 0], [10, 0], [5, 5]), 'crosses-itself'],
])('the fault of %s', (_, polygon, fault) => {
  expect(polygonFault(polygon)).toBe(fault);
});
