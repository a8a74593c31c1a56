import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Box, Size } from '@/lib/geometry/box';
import { LABEL_RADIUS } from '@/lib/theme/measures';
import { fontFamilyFor, scriptOf } from '@/lib/theme/typography';
import type { Label, Scene, Shape } from '@/types/scene';

type ShapeProps = Omit<Shape, 'key'> & { testID: string };

const ShapePath = memo(function ShapePath({ fill = 'none', ...paint }: ShapeProps): ReactElement {
  return <Path fill={fill} strokeLinejoin="round" {...paint} />;
});

type WordsProps = Pick<Label, 'fontSize' | 'bold' | 'colour'> & { text: string; lineHeight: number };

// Native text, because react-native-svg does not shape Devanagari. Its box is fixed, so its size is too.
const LabelWords = memo(function LabelWords({ text, fontSize, bold, colour, lineHeight }: WordsProps): ReactElement {
  return (
    <>
      {text.split('\n').map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontFamily: fontFamilyFor(scriptOf(line), bold), fontSize, lineHeight, color: colour }}
        >
          {line}
        </Text>
      ))}
    </>
  );
});

type LabelProps = Omit<WordsProps, 'lineHeight'> & Box<'screen'> & Pick<Label, 'background'>;

const PlacedLabel = memo(function PlacedLabel({ x, y, width, height, background, ...words }: LabelProps): ReactElement {
  return (
    <View style={[styles.label, { left: x, top: y, width, height, backgroundColor: background }]}>
      <View style={[styles.words, { width: 2 * width }]}>
        <LabelWords lineHeight={height / words.text.split('\n').length} {...words} />
      </View>
    </View>
  );
});

/** `overdraw` is drawn beyond each side, to hide the layer's edge while it is panned. */
export function SceneLayer({
  scene,
  viewport,
  overdraw = 0,
}: {
  scene: Scene;
  viewport: Size;
  overdraw?: number;
}): ReactElement {
  // On a phone, Svg cuts its size down to whole units, which would shrink the drawing against the plan.
  const width = Math.ceil(viewport.width + 2 * overdraw);
  const height = Math.ceil(viewport.height + 2 * overdraw);
  return (
    <View aria-hidden style={styles.layer}>
      <View style={[styles.placed, { left: -overdraw, top: -overdraw }]}>
        <Svg width={width} height={height} viewBox={`${-overdraw} ${-overdraw} ${width} ${height}`}>
          {scene.shapes.map(({ key, ...shape }) => (
            <ShapePath key={key} testID={key} {...shape} />
          ))}
        </Svg>
      </View>
      {scene.labels.map(({ key, lines, box, ...words }) => (
        <PlacedLabel key={key} text={lines.join('\n')} {...box} {...words} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  placed: { position: 'absolute' },
  // Wider than the label: Android rounds a font's size up and a box's width down, and cuts what then does not fit.
  words: { alignItems: 'center' },
  label: { position: 'absolute', alignItems: 'center', borderRadius: LABEL_RADIUS },
});
