import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

import type { Size } from '@/lib/geometry/box';
import { LIGHT } from '@/lib/theme/palette';

type Props = Size & { uri: string | undefined };

/** The page at one layout unit a pixel. Android would otherwise shrink the bitmap to the view, and zooming would blur. */
export const PlanImage = memo(function PlanImage({ uri, width, height }: Props): ReactElement {
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit="fill"
      allowDownscaling={false}
      cachePolicy="memory"
      draggable={false}
      style={{ width, height, backgroundColor: LIGHT.card }}
    />
  );
});
