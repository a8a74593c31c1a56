import { asImageAngle, imageAngle, rounded, turnedBy, type Bearing, type ImageAngle } from '@/lib/geometry/angle';
import { edgeAt, signedArea, type Polygon } from '@/lib/geometry/polygon';

/** The way that a wall faces, looking out from inside. */
export function outwardAngle(points: Polygon, edgeIndex: number): ImageAngle {
  return turnedBy(imageAngle(...edgeAt(points, edgeIndex)), signedArea(points) < 0 ? 90 : -90);
}

/** North, to 0.1°, given the compass bearing that a wall faces. */
export function northFromFacing(points: Polygon, edgeIndex: number, facing: Bearing): ImageAngle {
  return rounded(asImageAngle(outwardAngle(points, edgeIndex) - facing));
}
