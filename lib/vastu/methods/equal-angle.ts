import { toRadians } from '@/lib/geometry/angle';
import { PADA_CODES } from '@/lib/vastu/names';

import type { PadaRays } from './pada-rays';

const PADA_RADIANS = (2 * Math.PI) / PADA_CODES.length;
/** N1 starts due north-west. */
const START_RADIANS = toRadians(-45);

/** The chakra: 11.25° each, whatever the plan's shape. */
export const equalAngleRays: PadaRays = {
  startOf(_, pada) {
    const radians = START_RADIANS + pada * PADA_RADIANS;
    return { x: Math.sin(radians), y: -Math.cos(radians) };
  },

  placeOf: (_, { x, y }) => (Math.atan2(x, -y) - START_RADIANS) / PADA_RADIANS,
};
