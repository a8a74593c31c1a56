import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHalvedCopies } from '@/lib/hooks/use-halved-copies';
import { usePlanPage } from '@/lib/hooks/use-plan-page';
import { LIGHT } from '@/lib/theme/palette';

type Props = {
  /** The settled zoom, in screen points to a plan pixel. Without it the full image is shown. */
  zoom?: number;
};

// Android would otherwise shrink the bitmap to the view, and zooming would blur.
const STRETCHED = { accessibilityLabel: '', contentFit: 'fill', allowDownscaling: false, draggable: false } as const;

/** The page at one layout unit a pixel. Every copy stays loaded, so that changing between them shows no blank. */
export const PlanImage = memo(function PlanImage({ zoom = 1 }: Props): ReactElement {
  const { page, uri } = usePlanPage();
  const { copies, suitable } = useHalvedCopies(uri, zoom);
  const [loaded, setLoaded] = useState<typeof copies>([]);
  const shown = loaded.find((copy) => copy === suitable);
  return (
    <View style={[page, styles.paper]}>
      <Image {...STRETCHED} source={uri} cachePolicy="memory" style={[page, shown && styles.hidden]} />
      {copies.map((copy, index) => (
        <Image
          key={index}
          {...STRETCHED}
          source={copy}
          onDisplay={() => setLoaded((before) => [...before, copy])}
          style={[StyleSheet.absoluteFill, copy !== shown && styles.hidden]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ paper: { backgroundColor: LIGHT.card }, hidden: { opacity: 0 } });
