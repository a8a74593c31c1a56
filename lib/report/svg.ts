import type { PlacedShape } from './blocks';
import type { Report } from './content';
import { figureSvg, imageDefinition, type Embedded } from './embedded';
import { escapeMarkup } from './escape';
import { fontFaces } from './fonts';
import { INK } from './look';
import { attributes, sceneSvg, textSvg } from './scene-svg';
import type { Sheet } from './sheet';

function shapeSvg({ x, y, ...shape }: PlacedShape): string {
  return `<g transform="translate(${x} ${y})">${sceneSvg({ shapes: [shape], labels: [] })}</g>`;
}

/** One file that needs no other. */
export function reportSvg({ project, title }: Report, sheet: Sheet, { fonts, crop }: Embedded): string {
  const { size, figure, figureBox, marks } = sheet;
  return `<?xml version="1.0" encoding="UTF-8"?>
<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${size.width}" height="${size.height}" viewBox="0 0 ${size.width} ${size.height}" xml:lang="${project.labelLang}">
<title>${escapeMarkup(title)}</title>
<rect width="${size.width}" height="${size.height}" fill="${INK.paper}"/>
<svg${attributes(figureBox)} viewBox="0 0 ${figure.size.width} ${figure.size.height}">
${imageDefinition(crop)}${figureSvg(figure, crop)}
</svg>
${marks.shapes.map(shapeSvg).join('\n')}
${sceneSvg({ shapes: [], labels: marks.labels })}
${marks.lines.map((line) => textSvg(line)).join('\n')}
<style>${fontFaces(fonts)}</style>
</svg>
`;
}
