import type { Words } from '@/lib/i18n';
import { formatDegrees } from '@/lib/units/format';
import { PADA_METHODS } from '@/lib/validations/project';
import type { DoorHit } from '@/lib/vastu/door-hit';
import { directionOf, type Grid } from '@/lib/vastu/grid';
import { indexOnSide, padaAfter, sideOf, type Direction, type PadaCode } from '@/lib/vastu/names';

import { sharesOf, type Shares } from './shares';
import { tapeFor } from './wall-reading';
import { nameOf } from './wording';
import type { Measuring } from './zone-reading';

export type DoorReading = {
  id: string;
  label: string;
  /** Both null for a door whose middle is the very centre, where all the zones meet. */
  direction: Direction | null;
  pada: PadaCode | null;
  /** "N4 Bhallata", or "At the centre". */
  headline: string;
  /** "North-north-west (NNW) zone", then "side N, pada 4". */
  zone: string[];
  shares: Shares<PadaCode>;
  wallNumber: number;
  /** "Its wall faces West (270.0°)" */
  facing: string;
  /** "Width 3'0", starting 11'3" from the left end, looking out" */
  place: string;
  /** "Close to N5", when an error that a hand compass could make would change the pada. */
  closeTo: string | null;
  /** How sure its pada is: its range of north, a line that it is on, and the other method's pada if that differs. */
  certainty: string[];
};

type PadaPart = Pick<DoorReading, 'direction' | 'pada' | 'headline' | 'zone' | 'closeTo' | 'certainty'>;

const COMPASS_ERROR_DEG = 3;

function closeToText({ northSlack }: DoorHit, words: Words): string | null {
  const near = [northSlack.anticlockwise, northSlack.clockwise]
    .filter(({ degrees }) => degrees < COMPASS_ERROR_DEG)
    .sort((a, b) => a.degrees - b.degrees);
  const [pada, other] = new Set(near.map(({ next }) => next));
  if (!pada) return null;
  return other ? words('reading.closeToBoth', { pada, other }) : words('reading.closeTo', { pada });
}

function padaPart(hit: DoorHit, { northDeg }: Grid, words: Words): PadaPart {
  const { direction, pada, northSlack, padaBy } = hit;
  if (hit.atCentre)
    return { direction: null, pada: null, headline: words('reading.atCentre'), zone: [], closeTo: null, certainty: [] };
  const from = formatDegrees(northDeg - northSlack.anticlockwise.degrees);
  const to = formatDegrees(northDeg + northSlack.clockwise.degrees);
  return {
    direction,
    pada,
    headline: `${pada} ${words(`devata.${pada}`)}`,
    zone: [
      words('reading.zone', { name: words(`directionName.${direction}`), code: direction }),
      words('reading.sideAndIndex', { side: sideOf(pada), index: indexOnSide(pada) }),
    ],
    closeTo: closeToText(hit, words),
    certainty: [
      words('reading.northRange', { pada, from, to }),
      ...(hit.onLine ? [words('reading.onLine', { before: padaAfter(pada, -1), pada })] : []),
      ...PADA_METHODS.filter((method) => padaBy[method] !== pada).map((method) =>
        words(`method.${method}.other`, { pada: padaBy[method] }),
      ),
    ],
  };
}

export function doorReading(hit: DoorHit, grid: Grid, measuring: Measuring): DoorReading {
  const { words } = measuring;
  const { door, wall, fromPx, toPx } = hit;
  const tape = tapeFor(wall, measuring);
  const facing = `${words(`directionName.${directionOf(wall.facing)}`)} (${formatDegrees(wall.facing)})`;
  return {
    ...padaPart(hit, grid, words),
    id: door.id,
    label: nameOf(door, words),
    shares: sharesOf(hit.shares.map(({ pada, share }) => [pada, share])),
    wallNumber: wall.number,
    facing: words('reading.facing', { facing }),
    place: words('reading.doorPlace', { width: tape.say(toPx - fromPx), from: tape.read(fromPx) }),
  };
}
