import type { Analysis } from '@/lib/vastu/analyse';
import { brahmasthanOffset } from '@/lib/vastu/brahmasthan';

import { partText, withPart } from './shares';
import { nameOf } from './wording';
import { areaReading, type AreaReading, type Measuring } from './zone-reading';

/** The floor that lies in the Brahmasthan. */
export type CentreReading = AreaReading & {
  /** Rooms, each with how much of it is there; pins; exclusions. */
  contents: string[];
  /** Why it is more than a ninth, or off the centre, where it is. */
  remark: string | null;
};

/** Less than these comes of tapping a plain rectangle by hand. */
const LARGER_FROM = 1.02 / 9;
const APART_FROM = 0.005;

export function centreReading({ floor, grid, brahmasthan, details }: Analysis, measuring: Measuring): CentreReading {
  const { words } = measuring;
  const isLarger = brahmasthan.areaPx / floor.areaPx > LARGER_FROM;
  const isApart = brahmasthanOffset(grid) > APART_FROM;
  const remark = isLarger && isApart ? 'both' : isLarger ? 'larger' : isApart && 'apart';
  return {
    ...areaReading(brahmasthan.areaPx, floor.areaPx, measuring),
    contents: [
      ...details
        .filter(({ inBrahmasthan }) => inBrahmasthan)
        .map(({ detail, room }) => withPart(nameOf(detail, words), partText(room?.brahmasthanShare ?? 1))),
      ...brahmasthan.exclusions.map((exclusion) => nameOf(exclusion, words)),
    ],
    remark: remark ? words(`centreRemark.${remark}`) : null,
  };
}
