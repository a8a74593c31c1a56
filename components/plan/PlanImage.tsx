import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

import { usePlanPage } from '@/lib/hooks/use-plan-page';
import { LIGHT } from '@/lib/theme/palette';

/** The page at one layout unit a pixel. Android would otherwise shrink the bitmap to the view, and zooming would blur. */
export const PlanImage = memo(function PlanImage(): ReactElement {
  const { page, uri } = usePlanPage();
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit="fill"
      allowDownscaling={false}
      cachePolicy="memory"
      draggable={false}
      style={{ ...page, backgroundColor: LIGHT.card }}
    />
  );
});
