import type { ViewStyle } from 'react-native';

import type { Size } from '@/lib/geometry/box';
import type { Camera } from '@/lib/geometry/camera';

/** Shows a view of this size, laid out at the origin, through the camera. A view scales about its middle. */
export function seenThrough({ zoom, x, y }: Camera, { width, height }: Size): Pick<ViewStyle, 'transform'> {
  'worklet';
  return {
    transform: [
      { translateX: x + ((zoom - 1) * width) / 2 },
      { translateY: y + ((zoom - 1) * height) / 2 },
      { scale: zoom },
    ],
  };
}
