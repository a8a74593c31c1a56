// Compiled and never run: `tsc` fails if any of these mistakes stops being one.
import { asImageAngle, bearingOf, pointAtAngle, toRadians, type Bearing, type ImageAngle } from '@/lib/geometry/angle';
import { formatDegrees } from '@/lib/units/format';

declare const north: ImageAngle;
declare const facing: Bearing;

// @ts-expect-error A bearing is no image angle.
bearingOf(facing, north);
// @ts-expect-error Nor can it be relabelled as one.
asImageAngle(facing);
// @ts-expect-error Radians are no image angle.
pointAtAngle({ x: 0, y: 0 }, toRadians(north), 1);
// @ts-expect-error Nor is what Math gives.
pointAtAngle({ x: 0, y: 0 }, Math.atan2(1, 1), 1);
// @ts-expect-error Radians are not degrees.
formatDegrees(toRadians(north));
