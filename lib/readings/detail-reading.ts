import type { Words } from '@/lib/i18n';
import type { DetailHit } from '@/lib/vastu/detail-hit';
import type { Direction, PadaCode } from '@/lib/vastu/names';

import { partText, sharesOf, type Shares } from './shares';
import { nameOf } from './wording';

export type DetailReading = {
  id: string;
  /** From 1, as the plan shows it where the name does not fit. */
  number: number;
  label: string;
  /** Its category, where the label does not say it already. */
  kind: string | null;
  /** Of a pin, or of a room's centroid. Both null at the very centre, where all the zones meet. */
  direction: Direction | null;
  pada: PadaCode | null;
  /** Null for a pin. */
  shares: Shares<Direction> | null;
  /** A room's shares; a pin's direction and pada, or "At the centre". */
  place: string;
  /** "12% in the Brahmasthan", or "In the Brahmasthan" for a pin. Null when it is clear of it. */
  brahmasthan: string | null;
};

function pinPlace({ direction, pada, atCentre }: DetailHit, words: Words): string {
  if (atCentre) return words('reading.atCentre');
  return `${words(`directionName.${direction}`)} (${direction}), ${pada} ${words(`devata.${pada}`)}`;
}

function brahmasthanText({ inBrahmasthan, room }: DetailHit, words: Words): string | null {
  if (!inBrahmasthan) return null;
  return room
    ? words('reading.shareInBrahmasthan', { share: partText(room.brahmasthanShare) })
    : words('reading.inBrahmasthan');
}

export function detailReading(hit: DetailHit, index: number, words: Words): DetailReading {
  const { detail, direction, pada, atCentre, room } = hit;
  const label = nameOf(detail, words);
  const category = words(`category.${detail.category}`);
  const saysNothing = detail.category === 'other' || label.toLowerCase().includes(category.toLowerCase());
  const shares =
    room &&
    sharesOf(
      room.shares.map((part): [Direction, number] => [part.direction, part.share]),
      (code) => words(`directionShort.${code}`),
    );
  return {
    id: detail.id,
    number: index + 1,
    label,
    kind: saysNothing ? null : category,
    direction: atCentre ? null : direction,
    pada: atCentre ? null : pada,
    shares,
    place: shares?.text ?? pinPlace(hit, words),
    brahmasthan: brahmasthanText(hit, words),
  };
}
