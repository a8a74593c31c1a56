import { REACH, wallsNear } from '@/lib/editor/reach';
import { redraw, type Outcome, type Tool, type Work } from '@/lib/editor/work';
import type { ImageAngle } from '@/lib/geometry/angle';

export function setNorth(work: Work, northDeg: ImageAngle): Outcome {
  const unchanged = work.drawing.northSet && work.drawing.northDeg === northDeg;
  return unchanged ? {} : { work: redraw(work, { northDeg, northSet: true }) };
}

export const facingTool: Tool = {
  grip: () => null,
  tap({ work: { drawing }, zoom }, at) {
    // Nothing else can be tapped here, so the reach is generous.
    const [facingWall] = drawing.boundary.closed ? wallsNear(drawing.points, at, (2 * REACH) / zoom) : [];
    return facingWall === undefined ? {} : { facingWall };
  },
};
