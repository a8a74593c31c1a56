import { areaOf, intersect, union, type Mask } from './mask';

type Step = readonly [dx: number, dy: number];

/** Shifts whose sums sweep a line of that length: each doubles the last, so a long line takes few of them. */
function lineSteps(length: number, angle: number): Step[] {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const steps: Step[] = [];
  let [x, y] = [0, 0];
  for (let reach = 0; reach < length;) {
    reach = Math.min(length, reach * 2 + 1);
    const step: Step = [Math.round(reach * cos) - x, Math.round(reach * sin) - y];
    if (step[0] || step[1]) steps.push(step);
    [x, y] = [x + step[0], y + step[1]];
  }
  return steps;
}

function sweepSquare(mask: Mask, radius: number, angle: number, join: typeof union, sign: 1 | -1): Mask {
  const side = 2 * Math.round(radius);
  let swept = mask;
  let [x, y] = [0, 0];
  for (const [dx, dy] of [...lineSteps(side, angle), ...lineSteps(side, angle + Math.PI / 2)]) {
    swept = join(swept, swept, sign * dx, sign * dy);
    [x, y] = [x + dx, y + dy];
  }
  const [backX, backY] = [-sign * (x >> 1), -sign * (y >> 1)];
  return union({ top: swept.top + backY, rows: [] }, swept, backX, backY);
}

// Each of these works with a square that reaches `radius` from its centre, turned to lie along the walls.

export function grow(mask: Mask, radius: number, angle = 0): Mask {
  return sweepSquare(mask, radius, angle, union, 1);
}

export function shrink(mask: Mask, radius: number, angle = 0): Mask {
  return sweepSquare(mask, radius, angle, intersect, -1);
}

/** Drops whatever is too thin to hold the square. */
export function shedThinParts(mask: Mask, radius: number, angle = 0): Mask {
  return grow(shrink(mask, radius, angle), radius, angle);
}

/** Fills whatever gap is too narrow to hold the square. */
export function fillNarrowGaps(mask: Mask, radius: number, angle = 0): Mask {
  return shrink(grow(mask, radius, angle), radius, angle);
}

/** Drops lines thinner than `width` pixels; finer than `shedThinParts`, whose square has an odd side. */
export function thinOut(mask: Mask, width: number): Mask {
  const steps = [...lineSteps(Math.round(width) - 1, 0), ...lineSteps(Math.round(width) - 1, Math.PI / 2)];
  const thick = steps.reduce((rest, [dx, dy]) => intersect(rest, rest, -dx, -dy), mask);
  return steps.reduce((rest, [dx, dy]) => union(rest, rest, dx, dy), thick);
}

/** The mask dragged `length` pixels in one direction, like its shadow. */
export function smear(mask: Mask, length: number, angle: number): Mask {
  return lineSteps(length, angle).reduce((swept, [dx, dy]) => union(swept, swept, dx, dy), mask);
}

/** About the mean width of a mask's strokes, in pixels. */
export function strokeWidth(mask: Mask): number {
  const area = areaOf(mask);
  return (4 * area) / (2 * area - areaOf(intersect(mask, mask, 1, 1)) - areaOf(intersect(mask, mask, 1, -1)));
}

/** Keeps what lies on a straight line of that length and direction. */
export function alongLine(mask: Mask, length: number, angle: number): Mask {
  const starts = lineSteps(length, angle).reduce((rest, [dx, dy]) => intersect(rest, rest, -dx, -dy), mask);
  return smear(starts, length, angle);
}
