import { shrinkSteps } from '@/lib/detect/working-size';

import { withShrunk } from './images-native';
import { pixelsOnWhite } from './images-on-white';
import type { ReadPixels } from './pixels.types';

export const readPixels: ReadPixels = (imageUri, region) =>
  withShrunk(imageUri, { region, stepsFor: shrinkSteps }, pixelsOnWhite);
