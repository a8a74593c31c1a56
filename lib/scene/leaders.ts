import { PAGE_UP, pointAtAngle, turnedBy, type ImageAngle } from '@/lib/geometry/angle';
import { boxAround, type Size } from '@/lib/geometry/box';
import { meetsBox } from '@/lib/geometry/clip';
import { moved, type ScreenPoint } from '@/lib/geometry/point';
import { boundsOf, segmentsMeet, type Segment } from '@/lib/geometry/segment';
import type { Shape } from '@/types/scene';

import { addLines, beside, isFree, put, type LabelLayout, type Lines, type Suits, type Tag } from './label-layout';
import { linesPath, type Area } from './paths';
import { LEADER } from './styles';

type Leading = {
  colour: string;
  /** The ways that the leader would rather go, the best first. */
  towards?: ImageAngle[];
  /** It starts on one of these, and neither runs along that nor crosses another. */
  walls?: Lines;
  longest?: number;
  suits?: Suits;
  /** A box that passes this too is taken before any nearer one. */
  prefers?: Suits;
};

type LeaderEnd = { end: ScreenPoint; box: Area };

const LENGTHS = [8, 14, 21, 30, 42, 56];
/** In degrees from the way that it would rather go. */
const TURNS = [0, 45, -45, 90, -90, 135, -135, 180];
const TURNS_FROM_A_WALL = [0, 20, -20, 40, -40, 60, -60];

function leaderEnd(layout: LabelLayout, size: Size, target: ScreenPoint, leading: Leading): LeaderEnd | null {
  const { towards = [PAGE_UP], walls, longest = Infinity, suits, prefers } = leading;
  const passesUnder = (line: Segment<'screen'>): boolean =>
    layout.covered.someNear(boundsOf(line), (box) => meetsBox(line, box));
  const crossesWall = (line: Segment<'screen'>): boolean =>
    !!walls?.someNear(boundsOf(line), (wall) => segmentsMeet(wall, line));
  let nearest: LeaderEnd | null = null;
  for (const angle of towards) {
    let ways = (walls ? TURNS_FROM_A_WALL : TURNS).map((turn) =>
      pointAtAngle<'screen'>({ x: 0, y: 0 }, turnedBy(angle, turn), 1),
    );
    for (const length of LENGTHS) {
      if (length > longest || !ways.length) break;
      // A way that is blocked stays blocked further out, which ends the search early in a crowd.
      ways = ways.filter((way) => !passesUnder([target, moved(target, way, length)]));
      for (const way of ways) {
        const end = beside(target, way, length, size);
        const box = boxAround(end, size);
        if (!isFree(layout, box) || crossesWall([moved(target, way, 1), end]) || (suits && !suits(box))) continue;
        if (!prefers || prefers(box)) return { end, box };
        nearest ??= { end, box };
      }
    }
  }
  return nearest;
}

/** Puts the label as near to `target` as it can, with a leader that passes under no other label. */
export function placeWithLeader(layout: LabelLayout, tag: Tag, target: ScreenPoint, leading: Leading): boolean {
  const found = leaderEnd(layout, tag.caption, target, leading);
  if (!found) return false;
  const line: Segment<'screen'> = [target, found.end];
  put(layout, tag, found.box);
  addLines(layout.lines, [line]);
  layout.leaders.push({ line, colour: leading.colour });
  return true;
}

export function leaderShapes({ leaders }: LabelLayout, area: Area): Shape[] {
  return [...new Set(leaders.map(({ colour }) => colour))].map((stroke) => {
    const lines = leaders.filter(({ colour }) => colour === stroke).map(({ line }) => line);
    return { key: `leader${stroke}`, d: linesPath(lines, area), ...LEADER, stroke };
  });
}
