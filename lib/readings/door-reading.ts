import type { ImageAngle } from '@/lib/geometry/angle';
import type { Words } from '@/lib/i18n';
import { formatDegrees, wholePercents } from '@/lib/units/format';
import type { DoorHit } from '@/lib/vastu/door-hit';
import { padaAfter, sideOf, type Direction, type PadaCode, type Side } from '@/lib/vastu/names';
import { nameOf } from '@/lib/readings/wording';

export type DoorReading = {
  id: string;
  label: string;
  direction: Direction;
  /** "North-north-east" */
  directionName: string;
  side: Side;
  /** "North side" */
  sideName: string;
  pada: PadaCode;
  /** "Bhallata" */
  padaName: string;
  /** "On the N4/N5 line", when its midpoint is. */
  onLine: string | null;
  /** "N4 62%, N5 38%" */
  shares: string;
  /** The same for drawing a bar; the percents sum to 100. */
  shareParts: { pada: PadaCode; percent: number }[];
  /** "N4 for north 12.0° to 19.3°" */
  northRange: string;
  /** "Close to N5", when an error that a hand compass could make would change the pada. */
  closeTo: string | null;
  /** "Equal-angle chakra: N3", when that method names another pada. */
  chakra: string | null;
};

const COMPASS_ERROR_DEG = 3;

export function sideName(side: Side, words: Words): string {
  return words('reading.side', { side: words(`directionName.${side}`) });
}

function closeToText({ northSlack }: DoorHit, words: Words): string | null {
  const near = [northSlack.anticlockwise, northSlack.clockwise]
    .filter(({ degrees }) => degrees < COMPASS_ERROR_DEG)
    .sort((a, b) => a.degrees - b.degrees);
  const [pada, other] = new Set(near.map(({ next }) => next));
  if (!pada) return null;
  return other ? words('reading.closeToBoth', { pada, other }) : words('reading.closeTo', { pada });
}

export function doorReading(hit: DoorHit, northDeg: ImageAngle, words: Words): DoorReading {
  const { door, direction, pada, northSlack } = hit;
  const chakraPada = hit.padaBy['equal-angle'];
  const percents = wholePercents(hit.shares.map(({ share }) => share));
  const shareParts = hit.shares
    .map((each, i) => ({ pada: each.pada, percent: percents[i] }))
    .filter((part) => part.percent);
  const from = formatDegrees(northDeg - northSlack.anticlockwise.degrees);
  const to = formatDegrees(northDeg + northSlack.clockwise.degrees);
  return {
    id: door.id,
    label: nameOf(door, words),
    direction,
    directionName: words(`directionName.${direction}`),
    side: sideOf(pada),
    sideName: sideName(sideOf(pada), words),
    pada,
    padaName: words(`devata.${pada}`),
    onLine: hit.onLine ? words('reading.onLine', { before: padaAfter(pada, -1), pada }) : null,
    shares: shareParts.map((part) => `${part.pada} ${part.percent}%`).join(', '),
    shareParts,
    northRange: words('reading.northRange', { pada, from, to }),
    closeTo: closeToText(hit, words),
    chakra: chakraPada === pada ? null : words('reading.chakra', { pada: chakraPada }),
  };
}
