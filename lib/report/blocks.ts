import type { Font } from '@/lib/text/text-width';
import { lineHeightFor, scriptOf } from '@/lib/theme/typography';
import type { Label, Shape } from '@/types/scene';

import { INK } from './look';

export type TextPaint = Font & { colour: string };

/** One line, starting at `x` and centred in the `height` below `y`. */
export type TextLine = TextPaint & { text: string; x: number; y: number; height: number };

export type PlacedShape = Shape & { x: number; y: number };

/** A strip of a sheet, measured from its own top left. */
export type Block = { height: number; lines: TextLine[]; labels: Label[]; shapes: PlacedShape[] };

export const gap = (height: number): Block => ({ height, lines: [], labels: [], shapes: [] });

export function shifted({ height, lines, labels, shapes }: Block, across: number, down: number): Block {
  const shift = <Placed extends { x: number; y: number }>(each: Placed): Placed => ({
    ...each,
    x: each.x + across,
    y: each.y + down,
  });
  return {
    height: height + down,
    lines: lines.map(shift),
    labels: labels.map((label) => ({ ...label, box: shift(label.box) })),
    shapes: shapes.map(shift),
  };
}

/** All from the same top left. */
export function overlaid(blocks: Block[]): Block {
  return {
    height: Math.max(0, ...blocks.map(({ height }) => height)),
    lines: blocks.flatMap(({ lines }) => lines),
    labels: blocks.flatMap(({ labels }) => labels),
    shapes: blocks.flatMap(({ shapes }) => shapes),
  };
}

/** One under another. */
export function stacked(blocks: Block[]): Block {
  let top = 0;
  return overlaid(
    blocks.map((block) => {
      top += block.height;
      return shifted(block, 0, top - block.height);
    }),
  );
}

export const heightOf = (blocks: Block[]): number => blocks.reduce((sum, { height }) => sum + height, 0);

/** `least` keeps Latin lines in step with Devanagari ones beside them. */
export function lineBlock(text: string, paint: TextPaint, least = 0): Block {
  const height = Math.max(least, lineHeightFor(scriptOf(text), paint.fontSize));
  return { ...gap(height), lines: text.trim() ? [{ ...paint, text, x: 0, y: 0, height }] : [] };
}

export function shapesBlock(shapes: Shape[], height: number): Block {
  return { ...gap(height), shapes: shapes.map((shape) => ({ ...shape, x: 0, y: 0 })) };
}

export function rule(width: number, fill: string = INK.rule, thickness = 1): Block {
  return shapesBlock([{ key: 'rule', d: `M0 0h${width}v${thickness}H0Z`, fill }], thickness);
}
