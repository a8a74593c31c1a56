import type { Point } from '@/lib/geometry/point';

const QUARTER_TURN = Math.PI / 2;
/** In radians: lines that differ by less than this, or by that and right angles, are square with each other. */
const SAME_SLANT = 0.03;

/** The four directions that most of the drawn length runs along, however the page is tilted; none if nothing is drawn. */
export function axesOf(lines: { way: Point; drawn: number }[]): Point[] {
  const slants = lines.map(({ way }) => Math.atan2(way.y, way.x));
  let best = { slant: 0, drawn: 0 };
  for (const slant of slants) {
    let [drawn, weights, moment] = [0, 0, 0];
    for (let other = 0; other < lines.length; other++) {
      const gap = slants[other] - slant - QUARTER_TURN * Math.round((slants[other] - slant) / QUARTER_TURN);
      if (gap > SAME_SLANT || gap < -SAME_SLANT) continue;
      // A line twice as long gives its slant far more than twice as surely.
      const weight = lines[other].drawn ** 2;
      drawn += lines[other].drawn;
      weights += weight;
      moment += weight * gap;
    }
    if (drawn > best.drawn) best = { slant: slant + moment / weights, drawn };
  }
  if (!best.drawn) return [];
  return [0, 1, 2, 3]
    .map((turns) => best.slant + turns * QUARTER_TURN)
    .map((slant) => ({ x: Math.cos(slant), y: Math.sin(slant) }));
}
