import { wrapDegrees } from '@/lib/geometry/angle';
import type { Point } from '@/lib/geometry/point';
import type { Polygon } from '@/lib/geometry/polygon';
import { wordsFor } from '@/lib/i18n';
import { warningSentence } from '@/lib/readings/wording';

import type { Analysis } from './analyse';
import type { RoomShares } from './detail-hit';
import type { DoorHit } from './door-hit';
import { padaWedge } from './grid';
import { indexOnSide, sideOf, type Direction, type PadaCode, type Side } from './names';
import type { WarningCode } from './warnings';

type PadaJson = { side: Side; index: number };

type DoorHitJson = {
  doorId: string;
  direction: Direction;
  padaSide: Side;
  padaIndex: number;
  shares: (PadaJson & { share: number })[];
  northSlackDeg: { anticlockwise: number; clockwise: number };
  chakraPada: PadaJson;
  rectanglePada: PadaJson;
  atCentre: boolean;
};

type DetailHitJson = { detailId: string; direction: Direction; atCentre: boolean } & Partial<RoomShares>;

type AnalysisJson = {
  centre: Point;
  sectors16: { name: Direction; startDeg: number; endDeg: number; areaPx: number }[];
  padas32: (PadaJson & { polygon: Polygon; startBearingDeg: number; areaPx: number; wallPx: number })[];
  brahmasthan: Polygon;
  doorHits: DoorHitJson[];
  detailHits: DetailHitJson[];
  warnings: string[];
  warningCodes: WarningCode[];
};

const padaJson = (code: PadaCode): PadaJson => ({ side: sideOf(code), index: indexOnSide(code) });

function doorHitJson({ door, direction, pada, shares, northSlack, padaBy, atCentre }: DoorHit): DoorHitJson {
  const { side, index } = padaJson(pada);
  return {
    doorId: door.id,
    direction,
    padaSide: side,
    padaIndex: index,
    shares: shares.map((each) => ({ ...padaJson(each.pada), share: each.share })),
    northSlackDeg: { anticlockwise: northSlack.anticlockwise.degrees, clockwise: northSlack.clockwise.degrees },
    chakraPada: padaJson(padaBy['equal-angle']),
    rectanglePada: padaJson(padaBy.rectangle),
    atCentre,
  };
}

/** The `analysis` of the JSON export. Its warnings are English whatever the project's language. */
export function analysisJson({ grid, directions, padas, doors, details, warnings }: Analysis): AnalysisJson {
  const { centre, northDeg, brahmasthan } = grid;
  return {
    centre,
    sectors16: directions.map(({ code, start, end, areaPx }) => ({
      name: code,
      startDeg: wrapDegrees(start + northDeg),
      endDeg: wrapDegrees(end + northDeg),
      areaPx,
    })),
    padas32: padas.map(({ code, start, areaPx, stretches }, i) => ({
      ...padaJson(code),
      polygon: padaWedge(grid, i),
      startBearingDeg: start,
      areaPx,
      wallPx: stretches.reduce((sum, { fromPx, toPx }) => sum + toPx - fromPx, 0),
    })),
    brahmasthan,
    doorHits: doors.map(doorHitJson),
    detailHits: details.map(({ detail, direction, atCentre, room }) => ({
      detailId: detail.id,
      direction,
      atCentre,
      ...room,
    })),
    warnings: warnings.map((warning) => warningSentence(warning, wordsFor('en'))),
    warningCodes: warnings.map(({ code }) => code),
  };
}
