import type { PadaMethod } from '@/types/project';

import { equalAngleRays } from './equal-angle';
import type { PadaRays } from './pada-rays';
import { rectangleRays } from './rectangle';

export const PADA_RAYS: Record<PadaMethod, PadaRays> = { rectangle: rectangleRays, 'equal-angle': equalAngleRays };
