import type { Lattice } from './lattice';
import { slantOf, type Drawn, type Seam } from './mosaic';
import { facingOf, type Facing } from './shelter';
import type { WeighedFlank } from './weights';

/**
 * One view of what bounds a floor: the flanks that shelter it, the `gain` from a sheltered square as large as the drawing,
 * in units of its size, and the `costs` of each seam as the floor's rim, first with its right cell inside and then its left.
 */
export type Evidence = { facing: Facing; gain: number; costs: Float64Array };

/** What a pixel of rim costs along a light wall, a line, and the `back` of either. Blank paper costs 1. */
type Prices = { wall: number; line: number; back: number };

const HEAVY_PRICE = 0.17;
const PRICES_AMONG_HEAVY: Prices = { wall: 0.4, line: 0.6, back: 0.75 };
const PRICES_AMONG_WALLS: Prices = { ...PRICES_AMONG_HEAVY, wall: 0.22 };
const PRICES_AMONG_LINES: Prices = { wall: HEAVY_PRICE, line: 0.22, back: 0.35 };
/** All but a wall costs more on a slant, so that an entrance is closed square and not along its door's swing. */
const SLANT_PRICE = 1.4;
const WALL_GAIN = 12;
/** Less, since dimension lines shelter much ground that they do not enclose. */
const LINE_GAIN = 8;
/** How much a light wall shelters, among heavy ones. */
const LIGHT_SHELTER = 0.3;
/** A line shelters fully from this share of the drawing's size. */
const SHORT_LINE = 0.06;

function costOf(length: number, slanting: number, own: Drawn, other: Drawn, prices: Prices): number {
  const line = own.line < length ? own.line : length;
  const wall = own.wall < length ? own.wall : length;
  const heavy = own.heavy < length ? own.heavy : length;
  const back = other.line < length - line ? other.line : length - line;
  const unwalled = (line - wall) * prices.line + back * prices.back + (length - line - back);
  return heavy * HEAVY_PRICE + (wall - heavy) * prices.wall + unwalled * slanting;
}

function costsOf(seams: Seam[], prices: Prices): Float64Array {
  const costs = new Float64Array(2 * seams.length);
  for (let i = 0; i < seams.length; i++) {
    const { length, forward, backward } = seams[i];
    const slanting = 1 + (SLANT_PRICE * slantOf(seams[i])) / length;
    const isBlank = !forward.line && !backward.line;
    costs[2 * i] = isBlank ? length * slanting : costOf(length, slanting, forward, backward, prices);
    costs[2 * i + 1] = isBlank ? length * slanting : costOf(length, slanting, backward, forward, prices);
  }
  return costs;
}

/** Only the drawing's main walls bound a floor. */
export function heavyEvidence(lattice: Lattice, flanks: WeighedFlank[], seams: Seam[]): Evidence {
  return {
    facing: facingOf(lattice, flanks, ({ wall, heavy }, k) => LIGHT_SHELTER * wall[k] + (1 - LIGHT_SHELTER) * heavy[k]),
    gain: WALL_GAIN,
    costs: costsOf(seams, PRICES_AMONG_HEAVY),
  };
}

/** Any wall does, and so do railings and tints. */
export function wallEvidence(lattice: Lattice, flanks: WeighedFlank[], seams: Seam[]): Evidence {
  return {
    facing: facingOf(lattice, flanks, ({ wall }, k) => wall[k]),
    gain: WALL_GAIN,
    costs: costsOf(seams, PRICES_AMONG_WALLS),
  };
}

/** Any line does. */
export function lineEvidence(lattice: Lattice, flanks: WeighedFlank[], seams: Seam[], size: number): Evidence {
  return {
    facing: facingOf(lattice, flanks, ({ length, wall }, k) =>
      Math.max(wall[k], Math.min(1, length / (SHORT_LINE * size))),
    ),
    gain: LINE_GAIN,
    costs: costsOf(seams, PRICES_AMONG_LINES),
  };
}
