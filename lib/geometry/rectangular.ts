import { imageAngle } from './angle';
import { centreOf, cornersOf, growBox } from './box';
import { meetsBox } from './clip';
import { convexHull, frameFitter, intoFrame, type Frame } from './frame';
import { containsPoint, edgesOf, type Polygon } from './polygon';
import { distanceToSegment } from './segment';

/** The enclosing rectangle of least area, which always lies along an edge of the hull. */
function smallestFrame(polygon: Polygon): Frame {
  const hull = convexHull(polygon);
  const fit = frameFitter(hull, hull[0]);
  const area = ({ box }: Frame): number => box.width * box.height;
  return edgesOf(hull)
    .map(([a, b]) => fit(imageAngle(a, b)))
    .reduce((best, frame) => (area(frame) < area(best) ? frame : best));
}

/** True when the polygon and its smallest enclosing rectangle stay within `fraction` of that rectangle's diagonal. */
export function isRectangular(polygon: Polygon, fraction: number): boolean {
  const frame = smallestFrame(polygon);
  const allowed = fraction * Math.hypot(frame.box.width, frame.box.height);
  const upright = polygon.map((point) => intoFrame(frame, point));
  const edges = edgesOf(upright);
  const reachesCorners = cornersOf(frame.box).every((corner) =>
    edges.some((edge) => distanceToSegment(edge, corner) <= allowed),
  );
  const core = growBox(frame.box, -allowed);
  if (!reachesCorners || core.width <= 0 || core.height <= 0) return reachesCorners;
  return containsPoint(upright, centreOf(core)) && !edges.some((edge) => meetsBox(edge, core));
}
