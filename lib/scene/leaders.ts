import { PAGE_UP, pointAtAngle, turnedBy, type ImageAngle } from '@/lib/geometry/angle';
import { boxAround } from '@/lib/geometry/box';
import { meetsBox } from '@/lib/geometry/clip';
import { moved, type ScreenPoint } from '@/lib/geometry/point';
import { boundsOf, segmentsMeet, type Segment } from '@/lib/geometry/segment';
import type { Shape } from '@/types/scene';

import { addLines, beside, isFree, put, type LabelLayout, type Lines, type Suits, type Tag } from './label-layout';
import { linesPath, type Area } from './paths';
import { LEADER } from './styles';

type Leading = {
  colour: string;
  /** The way that the leader would rather go. */
  towards?: ImageAngle;
  /** It starts on one of these, and neither runs along that nor crosses another. */
  walls?: Lines;
  longest?: number;
  suits?: Suits;
};

const LENGTHS = [8, 14, 21, 30, 42, 56];
/** In degrees from the way that it would rather go. */
const TURNS = [0, 45, -45, 90, -90, 135, -135, 180];
const TURNS_FROM_A_WALL = [0, 20, -20, 40, -40, 60, -60];

/** Puts the label as near to `target` as it can, with a leader that passes under no other label. */
export function placeWithLeader(layout: LabelLayout, tag: Tag, target: ScreenPoint, leading: Leading): boolean {
  const { colour, towards = PAGE_UP, walls, longest = Infinity, suits } = leading;
  const passesUnder = (line: Segment<'screen'>): boolean =>
    layout.covered.someNear(boundsOf(line), (box) => meetsBox(line, box));
  const crossesWall = (line: Segment<'screen'>): boolean =>
    !!walls?.someNear(boundsOf(line), (wall) => segmentsMeet(wall, line));
  let ways = (walls ? TURNS_FROM_A_WALL : TURNS).map((turn) =>
    pointAtAngle<'screen'>({ x: 0, y: 0 }, turnedBy(towards, turn), 1),
  );
  for (const length of LENGTHS.filter((each) => each <= longest)) {
    // A way that is blocked stays blocked further out, which ends the search early in a crowd.
    ways = ways.filter((way) => !passesUnder([target, moved(target, way, length)]));
    for (const way of ways) {
      const end = beside(target, way, length, tag.caption);
      const box = boxAround(end, tag.caption);
      if (!isFree(layout, box) || (suits && !suits(box)) || crossesWall([moved(target, way, 1), end])) continue;
      put(layout, tag, box);
      addLines(layout.lines, [[target, end]]);
      layout.leaders.push({ line: [target, end], colour });
      return true;
    }
  }
  return false;
}

export function leaderShapes({ leaders }: LabelLayout, area: Area): Shape[] {
  return [...new Set(leaders.map(({ colour }) => colour))].map((stroke) => {
    const lines = leaders.filter(({ colour }) => colour === stroke).map(({ line }) => line);
    return { key: `leader${stroke}`, d: linesPath(lines, area), ...LEADER, stroke };
  });
}
