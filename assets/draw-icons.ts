// Draws the icons and the splash mark beside this file: `npx tsx assets/draw-icons.ts`.
import { join } from 'node:path';

import sharp from 'sharp';

import { ACCENT, LIGHT } from '@/lib/theme/palette';

/** A floor plan with a door, its grid of nine, the Brahmasthan and a north arrow, about the origin of a 100 square. */
function mark(scale: number, centre: string = ACCENT.sand): string {
  return `<g transform="scale(${scale}) translate(0 7)" fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-8-24V24M8-24V24M-24-8H24M-24 8H24" stroke-width="1.3" stroke-opacity=".55"/>
    <path d="M8 24H24V-24H-24V24H-8" stroke-width="4.4"/>
    <rect x="-8" y="-8" width="16" height="16" rx="1.2" fill="${centre}" stroke="${centre}" stroke-width="1.3"/>
    <path d="M0-41 5.5-30.5 0-33-5.5-30.5Z" fill="#fff" stroke-width="1.3"/>
  </g>`;
}

function ground(radius: number): string {
  return `<linearGradient id="sage" x2="0" y2="1">
      <stop stop-color="${ACCENT.sage}"/><stop offset="1" stop-color="${LIGHT.primary}"/>
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#sage)"/>`;
}

// Android may crop an adaptive icon to a circle 61% as wide as its canvas.
const ADAPTIVE_SCALE = 0.68;

const PICTURES = [
  { name: 'icon', size: 1024, shapes: ground(0) + mark(1) },
  { name: 'adaptive-icon', size: 1024, shapes: mark(ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', size: 1024, shapes: mark(ADAPTIVE_SCALE, '#fff') },
  { name: 'splash', size: 512, shapes: ground(22) + mark(1) },
  { name: 'favicon', size: 96, shapes: ground(22) + mark(1.2) },
];

for (const { name, size, shapes } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${size}" height="${size}">${shapes}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(join(__dirname, `${name}.png`));
}
