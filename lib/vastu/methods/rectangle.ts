import { cornersOf, exitFrom } from '@/lib/geometry/box';
import { between } from '@/lib/geometry/point';
import { edgeAt } from '@/lib/geometry/polygon';
import { PADAS_PER_SIDE } from '@/lib/vastu/names';

import type { PadaRays } from './pada-rays';

/** Each side of the rectangle in eight equal parts. */
export const rectangleRays: PadaRays = {
  startOf(rectangle, pada) {
    const side = edgeAt(cornersOf(rectangle), Math.floor(pada / PADAS_PER_SIDE));
    return between(side[0], side[1], (pada % PADAS_PER_SIDE) / PADAS_PER_SIDE);
  },

  placeOf(rectangle, point) {
    const { side, along } = exitFrom(rectangle, point);
    return (side + along) * PADAS_PER_SIDE;
  },
};
