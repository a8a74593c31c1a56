import type { Point } from '@/lib/geometry/point';

/** A straight stretch of an outline: the line through `centre` at `angle` radians, from near `from` to near `to`. */
export type Wall = { centre: Point; angle: number; from: Point; to: Point };

const SAMPLES = 420;
/** A slanted wall must explain this much more than a square one to be chosen. */
const SLANT_COST = 1.8;

/** Running sums of x, y, x², xy and y², from which the best line through any stretch follows at once. */
function runningSums(points: readonly Point[]): Float64Array[] {
  const terms: ((point: Point) => number)[] = [
    ({ x }) => x,
    ({ y }) => y,
    ({ x }) => x * x,
    ({ x, y }) => x * y,
    ({ y }) => y * y,
  ];
  return terms.map((term) => {
    const sums = new Float64Array(points.length + 1);
    points.forEach((point, i) => (sums[i + 1] = sums[i] + term(point)));
    return sums;
  });
}

/** Starts at the corner furthest along a diagonal, where one wall is sure to end. */
function sampleFromCorner(contour: readonly Point[]): Point[] {
  const first = contour.reduce((best, { x, y }, i) => (x + y < contour[best].x + contour[best].y ? i : best), 0);
  const count = Math.min(SAMPLES, contour.length);
  return Array.from(
    { length: count },
    (_, i) => contour[(first + Math.floor(((i + 0.5) * contour.length) / count)) % contour.length],
  );
}

/**
 * Splits a contour, already turned square to the page, into the few walls that fit it best:
 * the least squared error, plus a price for each wall that a jog of `detail` pixels just pays.
 */
export function fitWalls(contour: readonly Point[], detail: number): Wall[] {
  const points = sampleFromCorner(contour);
  const [sumX, sumY, sumXX, sumXY, sumYY] = runningSums(points);
  const price = (detail ** 3 * points.length) / contour.length;
  const costs = new Float64Array(points.length + 1);
  const lastWalls: (Wall & { first: number })[] = [];

  for (let end = 1; end <= points.length; end++) {
    costs[end] = Infinity;
    for (let first = end - 1; first >= 0; first--) {
      const count = end - first;
      const x = (sumX[end] - sumX[first]) / count;
      const y = (sumY[end] - sumY[first]) / count;
      const xx = sumXX[end] - sumXX[first] - count * x * x;
      const xy = sumXY[end] - sumXY[first] - count * x * y;
      const yy = sumYY[end] - sumYY[first] - count * y * y;
      const error = (xx + yy - Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2;
      if (error > 8 * price) break;
      const squareCost = (xx < yy ? xx : yy) + price;
      const slantCost = error + SLANT_COST * price;
      const square = squareCost <= slantCost;
      const cost = costs[first] + (square ? squareCost : slantCost);
      if (cost >= costs[end]) continue;
      costs[end] = cost;
      const angle = square ? (xx < yy ? Math.PI / 2 : 0) : Math.atan2(2 * xy, xx - yy) / 2;
      lastWalls[end] = { first, centre: { x, y }, angle, from: points[first], to: points[end - 1] };
    }
  }

  const walls: Wall[] = [];
  for (let end = points.length; end > 0; end = lastWalls[end].first) walls.unshift(lastWalls[end]);
  return walls;
}
