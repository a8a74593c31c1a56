import { formatLength, formatPercent, LENGTH_STEP, PERCENT_STEP } from '@/lib/units/format';
import { directionOf } from '@/lib/vastu/grid';
import { movesInto, type DoorSpan, type Stretch } from '@/lib/vastu/perimeter';
import type { Wall } from '@/lib/vastu/walls';

import { nameOf } from './wording';
import type { Measuring } from './zone-reading';

export type StretchReading = {
  stretch: Stretch;
  /** "Wall 1, facing N" */
  wall: string;
  /** "11'3" to 15'0"", or shares of the wall's length without a scale. */
  range: string;
  /** The same, and where it is measured from. */
  span: string;
  /** For each door in that wall, what would put it wholly in the stretch. */
  moves: string[];
  /** The doors that a move would put there. */
  movable: DoorSpan[];
};

/** Lengths along one wall. `stepPx` is what they are rounded to. */
type Tape = { stepPx: number; read(px: number): string; say(...px: number[]): string };

/** Of a step: less than this is rounding in the arithmetic. */
const SLACK = 1e-6;

export function tapeFor({ lengthPx }: Wall, { words, unit, metresPerPx }: Measuring): Tape {
  const read = (px: number): string =>
    metresPerPx === null ? formatPercent(px / lengthPx) : formatLength(px * metresPerPx, unit, words);
  return {
    stepPx: metresPerPx === null ? PERCENT_STEP * lengthPx : LENGTH_STEP[unit] / metresPerPx,
    read,
    say(...px) {
      const [from, to = from] = px.map(read);
      const length = from === to ? from : words('reading.range', { from, to });
      return metresPerPx === null ? words('reading.ofWall', { length }) : length;
    },
  };
}

/** Both ends are rounded inwards, so that any move between them, as printed, is enough and not too much. */
function moveInto(
  stretch: Stretch,
  door: DoorSpan,
  tape: Tape,
  { words }: Measuring,
): { text: string; helps: boolean } {
  const { leastPx, mostPx } = movesInto(stretch, door);
  const least = Math.ceil(leastPx / tape.stepPx - SLACK);
  const most = Math.floor(mostPx / tape.stepPx + SLACK);
  if (least > most) {
    const isWider = leastPx - mostPx > SLACK * tape.stepPx;
    return { text: words(isWider ? 'move.tooWide' : 'move.asWide'), helps: false };
  }
  if (least <= 0 && most >= 0) return { text: words('move.within'), helps: false };
  const [near, far] = least > 0 ? [least, most] : [-most, -least];
  const distance = tape.say(near * tape.stepPx, far * tape.stepPx);
  return { text: words(least > 0 ? 'move.right' : 'move.left', { distance }), helps: true };
}

/** The longest first, and without slivers whose two ends would read the same. */
export function stretchReadings(stretches: Stretch[], doors: DoorSpan[], measuring: Measuring): StretchReading[] {
  const { words } = measuring;
  const lengthOf = ({ fromPx, toPx }: Stretch): number => toPx - fromPx;
  return [...stretches]
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .flatMap((stretch) => {
      const { wall, fromPx, toPx } = stretch;
      const tape = tapeFor(wall, measuring);
      if (tape.read(fromPx) === tape.read(toPx)) return [];
      const range = tape.say(fromPx, toPx);
      const moves = doors
        .filter((door) => door.wall === wall)
        .map((door) => ({ door, ...moveInto(stretch, door, tape, measuring) }));
      return {
        stretch,
        wall: words('reading.wall', {
          number: wall.number,
          facing: words(`directionShort.${directionOf(wall.facing)}`),
        }),
        range,
        span: words('reading.stretch', { range }),
        // Joined outside the translation, so that a door's label stays as it was typed.
        moves: moves.map(({ door, text }) => `${nameOf(door.door, words)} ${text}`),
        movable: moves.filter(({ helps }) => helps).map(({ door }) => door),
      };
    });
}
