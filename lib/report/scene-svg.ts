import { LABEL_RADIUS } from '@/lib/theme/measures';
import { scriptOf, type Script } from '@/lib/theme/typography';
import type { Label, Scene, Shape } from '@/types/scene';

import { escapeMarkup } from './escape';

const FONT_FAMILY: Record<Script, string> = {
  latin: "Inter, 'Noto Sans Devanagari', sans-serif",
  devanagari: "'Noto Sans Devanagari', Inter, sans-serif",
};

/** How far the baseline lies below the middle of a line, in ems. Not every viewer knows `dominant-baseline`. */
const BASELINE_DROP: Record<Script, number> = { latin: 0.36, devanagari: 0.28 };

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

function labelSvg({ lines, box, fontSize, bold, colour, background }: Label): string {
  const { x, y, width, height } = box;
  const texts = lines.map((line, i) => {
    const script = scriptOf(line);
    const baseline = y + ((i + 0.5) * height) / lines.length + BASELINE_DROP[script] * fontSize;
    const font = { fontFamily: FONT_FAMILY[script], fontSize, fontWeight: bold ? 600 : 400 };
    const place = { x: x + width / 2, y: baseline, textAnchor: 'middle' };
    return `<text${attributes({ ...place, ...font, fill: colour })}>${escapeMarkup(line)}</text>`;
  });
  const ground = background && `<rect${attributes({ x, y, width, height, rx: LABEL_RADIUS, fill: background })}/>`;
  return (ground ?? '') + texts.join('');
}

/** The scene as SVG elements, for an `<svg>` whose units are the scene's screen px and which clips to its viewport. */
export function sceneSvg({ shapes, labels }: Scene): string {
  return [...shapes.map(shapeSvg), ...labels.map(labelSvg)].join('\n');
}
