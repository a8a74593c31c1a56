import { LABEL_RADIUS } from '@/lib/theme/measures';
import { scriptOf } from '@/lib/theme/typography';
import type { Label, Scene, Shape } from '@/types/scene';

import type { TextLine } from './blocks';
import { escapeMarkup } from './escape';
import { baselineOf, fontStack, weightOf } from './fonts';

type Attributes = Record<string, string | number | undefined>;

/** Each after a space, in SVG's spelling. The values are the app's own, and are not escaped. */
export function attributes(values: Attributes): string {
  return Object.entries(values)
    .map(([name, value]) => {
      if (value === undefined) return '';
      const text = typeof value === 'number' ? Math.round(value * 100) / 100 : value;
      return ` ${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}="${text}"`;
    })
    .join('');
}

function shapeSvg({ key: _key, fill = 'none', ...rest }: Shape): string {
  return `<path${attributes({ ...rest, fill })}/>`;
}

/** In the font of its own script, as a phone sets it. */
export function textSvg({ text, x, y, height, fontSize, bold, colour }: TextLine, textAnchor?: 'middle'): string {
  const font = { fontFamily: fontStack(scriptOf(text)), fontSize, fontWeight: weightOf(bold) };
  const place = { x, y: baselineOf(text, y + height / 2, fontSize), textAnchor };
  return `<text${attributes({ ...place, ...font, fill: colour })} xml:space="preserve">${escapeMarkup(text)}</text>`;
}

function labelSvg({ lines, box, background, ...paint }: Label): string {
  const { x, y, width, height } = box;
  const leading = height / lines.length;
  const texts = lines.map((text, i) =>
    textSvg({ ...paint, text, x: x + width / 2, y: y + i * leading, height: leading }, 'middle'),
  );
  const ground = background && `<rect${attributes({ x, y, width, height, rx: LABEL_RADIUS, fill: background })}/>`;
  return (ground ?? '') + texts.join('');
}

/** The scene as SVG elements, for an `<svg>` whose units are the scene's screen px and which clips to its viewport. */
export function sceneSvg({ shapes, labels }: Scene): string {
  return [...shapes.map(shapeSvg), ...labels.map(labelSvg)].join('\n');
}
