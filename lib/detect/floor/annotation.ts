import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import type { WeighedFlank } from '@/lib/detect/anatomy/weights';
import { NO_COLOUR, type Colour } from '@/lib/detect/page/colours';
import { SAMPLED } from '@/lib/detect/page/flanks';
import { between, heading, leftOf, moved, type Point } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';

import type { CellSet } from './cell-sets';
import { rimOf } from './outline';

// Shares of the drawing's size.
const LONG_LINE = 0.4;
const SHORTEST_ANNOTATION = 0.12;
const CLEAR_OF_FLOOR = 0.015;
/** With this much of long flanks outside its floor, a sheet is a working drawing. */
const ANNOTATED = 1.4;
/** So it is with more than this many ends of thin flanks sticking out by `WHISKER` pixels. */
const MOST_WHISKERS = 8;
const WHISKER = 3.5;
/** A flank is thin while its mean weight as a wall is under this. */
const LINE_LIKE = 0.6;
/** The annotation's colour makes up this share of the flanks outside, and less than the other of the walls inside. */
const MOST_STRAYS = 0.3;
const FEW_WALLS = 0.4;

/** True when the place at this share of a flank's length is outside the rim, by at least `clear` pixels to either side. */
function liesOutside(rim: Point[], { from, to }: WeighedFlank, share: number, clear: number): boolean {
  const [at, aside] = [between(from, to, share), leftOf(heading(from, to))];
  return !containsPoint(rim, moved(at, aside, clear)) && !containsPoint(rim, moved(at, aside, -clear));
}

/** How much of each long flank runs outside a rim. */
function straysOf({ flanks, size }: Anatomy, rim: Point[]): { colour: Colour; length: number }[] {
  return flanks
    .filter(({ length }) => length > LONG_LINE * size)
    .map((flank) => {
      const outside = SAMPLED.filter((share) => liesOutside(rim, flank, share, CLEAR_OF_FLOOR * size));
      return { colour: flank.colour, length: (flank.length * outside.length) / SAMPLED.length };
    });
}

function totalOf(lines: { colour: Colour; length: number }[], colour?: Colour): number {
  return lines.reduce((sum, line) => sum + (colour === undefined || line.colour === colour ? line.length : 0), 0);
}

/** True when dimension, grid or roof lines run outside a floor, or stick out through its rim as a railing's do not. */
export function isAnnotated(anatomy: Anatomy, floor: CellSet): boolean {
  const { flanks, size } = anatomy;
  const rim = rimOf(anatomy, floor);
  if (totalOf(straysOf(anatomy, rim)) > ANNOTATED * size) return true;
  const whiskers = flanks
    .filter(
      (flank) =>
        flank.length > SHORTEST_ANNOTATION * size &&
        flank.meanWall < LINE_LIKE &&
        !liesOutside(rim, flank, 0.5, WHISKER),
    )
    .flatMap((flank) =>
      [WHISKER / flank.length, 1 - WHISKER / flank.length].filter((share) => liesOutside(rim, flank, share, WHISKER)),
    );
  return whiskers.length > MOST_WHISKERS;
}

/** The colour of the lines outside a floor, where they have one of their own that its walls do not share. */
export function annotationColourOf(anatomy: Anatomy, floor: CellSet): Colour {
  const strays = straysOf(anatomy, rimOf(anatomy, floor));
  const least = Math.max(MOST_STRAYS * totalOf(strays), ANNOTATED * anatomy.size);
  const colour =
    strays.find((stray) => stray.colour !== NO_COLOUR && totalOf(strays, stray.colour) > least)?.colour ?? NO_COLOUR;
  const walls = anatomy.flanks.map((flank) => ({ colour: flank.colour, length: flank.length * flank.meanWall }));
  return totalOf(walls, colour) < FEW_WALLS * totalOf(walls) ? colour : NO_COLOUR;
}
