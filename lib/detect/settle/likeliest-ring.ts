import { distance } from '@/lib/geometry/point';

import type { Face } from './faces';
import { isAsTapped, type Joint } from './joints';
import type { Tap } from './taps';
import { missCost, type Thumb } from './thumb';

// Costs are negative logarithms of likelihood: a corner one spread from its tap costs a half.

/** What a long wall gains from being drawn all the way. It is bounded, or a long dimension line would outweigh any tap. */
const DRAWN_GAIN = 15;
/** In grains: a wall this long gains half of that. */
const HALF_GAIN_LENGTH = 50;
/** A wall gains from growing only where more than this share of it is drawn. */
const BREAK_EVEN = 0.25;
/** Enough to square a short wall whose slant is only noise; a long one's drawn slant outweighs it. */
const SQUARE_GAIN = 1.2;
/** The cost of a wall that shrinks below a grain, or turns back. */
const VANISHING_COST = 4;
/** How many walls on either side are heard before the ring's first joint is fixed. */
const SEAM_WALLS = 3;

type Step = { tap: Tap; joints: Joint[] };
type Chain = { last: Joint; cost: number; earlier: Chain | null };

function wallCost(from: Joint, to: Joint, gainPerPixel: number, grain: number): number {
  const { way, kind } = from.after;
  const length = (to.at.x - from.at.x) * way.x + (to.at.y - from.at.y) * way.y;
  if (length < grain) return VANISHING_COST;
  const drawn = to.drawnBefore - from.drawnAfter;
  return gainPerPixel * (BREAK_EVEN * length - drawn) - (kind === 'square' ? SQUARE_GAIN : 0);
}

/** Dynamic programming: a joint for each step, each sharing a face with the next, at the least cost in all. */
function cheapestChain(steps: Step[], thumb: Thumb, grain: number): Joint[] {
  const jointCost = (tap: Tap, { at, strain }: Joint): number => missCost(thumb, tap, at) + strain;
  let chains = steps[0].joints.map((last): Chain => ({ last, cost: jointCost(steps[0].tap, last), earlier: null }));
  steps.slice(1).forEach(({ tap, joints }, previous) => {
    const gainPerPixel = DRAWN_GAIN / (distance(steps[previous].tap.at, tap.at) + HALF_GAIN_LENGTH * grain);
    const byFace = new Map<Face, Chain[]>(chains.map(({ last }) => [last.after, []]));
    for (const chain of chains) byFace.get(chain.last.after)?.push(chain);
    chains = [];
    for (const last of joints) {
      const rivals = byFace.get(last.before);
      if (!rivals) continue;
      let earlier = rivals[0];
      let least = Infinity;
      for (let i = 0; i < rivals.length; i++) {
        const cost = rivals[i].cost + wallCost(rivals[i].last, last, gainPerPixel, grain);
        if (cost >= least) continue;
        least = cost;
        earlier = rivals[i];
      }
      chains.push({ last, cost: least + jointCost(tap, last), earlier });
    }
  });
  const joints: Joint[] = [];
  let chain: Chain | null | undefined = chains.sort((a, b) => a.cost - b.cost)[0];
  for (; chain; chain = chain.earlier) joints.push(chain.last);
  return joints.reverse();
}

/** A joint for each tap, such that the walls between them are best drawn and the corners are nearest to their taps. */
export function likeliestRing(taps: Tap[], joints: Joint[][], thumb: Thumb, grain: number): Joint[] {
  const steps = taps.map((tap, i) => ({ tap, joints: joints[i] }));
  const seam = [...steps.slice(-SEAM_WALLS), ...steps.slice(0, SEAM_WALLS + 1)];
  const ringThrough = (first: Joint): Joint[] => {
    const end = { tap: taps[0], joints: [first] };
    return cheapestChain([end, ...steps.slice(1), end], thumb, grain).slice(0, -1);
  };
  const ring = ringThrough(cheapestChain(seam, thumb, grain)[SEAM_WALLS]);
  // That joint may lead to none within reach further round. The tapped lines always join up.
  return ring.length ? ring : joints[0].filter(isAsTapped).flatMap(ringThrough);
}
