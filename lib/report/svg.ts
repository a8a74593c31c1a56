import type { PlacedShape, TextLine } from './blocks';
import type { Report } from './content';
import { figureSvg, fontFaces, fontStack, type Embedded } from './embedded';
import { escapeMarkup } from './escape';
import { INK } from './look';
import { attributes, sceneSvg } from './scene-svg';
import type { Sheet } from './sheet';

/** How far a line's baseline lies below its middle, in ems. */
const BASELINE_DROP = 0.34;

function lineSvg({ text, x, y, height, fontSize, bold, colour }: TextLine): string {
  const baseline = (y + height / 2 + BASELINE_DROP * fontSize).toFixed(1);
  const pen = `font-size="${fontSize}" font-weight="${bold ? 600 : 400}" fill="${colour}"`;
  return `<text x="${x.toFixed(1)}" y="${baseline}" ${pen} xml:space="preserve">${escapeMarkup(text)}</text>`;
}

function shapeSvg({ x, y, ...shape }: PlacedShape): string {
  return `<g transform="translate(${x} ${y})">${sceneSvg({ shapes: [shape], labels: [] })}</g>`;
}

/** One file that needs no other. */
export function reportSvg({ project, title }: Report, sheet: Sheet, { fonts, image }: Embedded): string {
  const { size, figure, figureBox, marks } = sheet;
  return `<?xml version="1.0" encoding="UTF-8"?>
<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${size.width}" height="${size.height}" viewBox="0 0 ${size.width} ${size.height}" xml:lang="${project.labelLang}" font-family="${fontStack(project.labelLang)}">
<title>${escapeMarkup(title)}</title>
<rect width="${size.width}" height="${size.height}" fill="${INK.paper}"/>
<svg${attributes(figureBox)} viewBox="0 0 ${figure.size.width} ${figure.size.height}">
${figureSvg(figure, image)}
</svg>
${marks.shapes.map(shapeSvg).join('\n')}
${sceneSvg({ shapes: [], labels: marks.labels })}
${marks.lines.map(lineSvg).join('\n')}
<style>${fontFaces(fonts)}</style>
</svg>
`;
}
