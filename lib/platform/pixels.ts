import { shrinkSteps } from '@/lib/detect/working-size';

import { pixelsOf, withShrunk } from './images-native';
import type { ReadPixels } from './pixels.types';

export const readPixels: ReadPixels = (imageUri, region) =>
  withShrunk(imageUri, { region, stepsFor: shrinkSteps }, pixelsOf);
