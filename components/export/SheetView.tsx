import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { SceneLayer } from '@/components/plan/SceneLayer';
import type { Picture } from '@/lib/export/export-report';
import type { Box, Size } from '@/lib/geometry/box';
import type { PlacedShape, TextLine } from '@/lib/report/blocks';
import { cropBox } from '@/lib/report/figure';
import { FIGURE_SCALE } from '@/lib/report/sheet';
import { fontFamilyFor, scriptOf } from '@/lib/theme/typography';
import type { Label, Scene, Shape } from '@/types/scene';

type Props = Picture & { scale: number; onImageShown(): void; onImageFailed(error: unknown): void };

export const scaledSize = ({ width, height }: Size, scale: number): Size => ({
  width: width * scale,
  height: height * scale,
});

function placeOf(box: Box<'screen'>, scale: number): Size & { left: number; top: number } {
  return { left: box.x * scale, top: box.y * scale, ...scaledSize(box, scale) };
}

/** Android rounds a font's size up to a whole pixel, which would carry a full line past the margin. */
function scaledFont(fontSize: number, scale: number): number {
  return (Math.floor(fontSize * scale * PixelRatio.get()) - 0.01) / PixelRatio.get();
}

/** Redrawn at the new size: a view that is stretched by a transform blurs on Android. */
function scaledScene({ shapes, labels }: { shapes: (Shape | PlacedShape)[]; labels: Label[] }, scale: number): Scene {
  return {
    shapes: shapes.map((placed, index) => {
      const { x, y, ...shape } = { x: 0, y: 0, ...placed };
      return { ...shape, key: String(index), transform: `scale(${scale}) translate(${x} ${y})` };
    }),
    labels: labels.map(({ box, fontSize, ...label }, index) => ({
      ...label,
      key: String(index),
      fontSize: scaledFont(fontSize, scale),
      box: { x: box.x * scale, y: box.y * scale, ...scaledSize(box, scale) },
    })),
  };
}

function Line({ line, width, scale }: { line: TextLine; width: number; scale: number }): ReactElement {
  const { text, fontSize, bold, colour, height } = line;
  const font = {
    fontFamily: fontFamilyFor(scriptOf(text), bold),
    fontSize: scaledFont(fontSize, scale),
    color: colour,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[styles.line, placeOf({ ...line, width }, scale), font, { lineHeight: height * scale }]}
    >
      {text}
    </Text>
  );
}

/** A report's sheet as views, `scale` layout units to each of its own. */
export function SheetView({ sheet, crop, scale, onImageShown, onImageFailed }: Props): ReactElement {
  const { size, figure, figureBox, marks } = sheet;
  const figurePlace = placeOf(figureBox, scale);
  const figureScale = scale * FIGURE_SCALE;
  return (
    <>
      <View style={[styles.placed, styles.clipped, figurePlace]}>
        {crop && (
          <Image
            source={crop.uri}
            alt=""
            contentFit="fill"
            cachePolicy="none"
            loading="eager"
            onDisplay={onImageShown}
            onError={onImageFailed}
            style={[styles.placed, placeOf(cropBox(figure, crop), figureScale)]}
          />
        )}
        <SceneLayer scene={scaledScene(figure.scene, figureScale)} viewport={scaledSize(figureBox, scale)} />
      </View>
      <SceneLayer scene={scaledScene(marks, scale)} viewport={scaledSize(size, scale)} />
      {marks.lines.map((line, index) => (
        <Line key={index} line={line} width={size.width} scale={scale} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  clipped: { overflow: 'hidden' },
  line: { position: 'absolute', textAlign: 'left', writingDirection: 'ltr' },
});
