import { cornersOf, type Size } from '@/lib/geometry/box';
import type { Words } from '@/lib/i18n';
import type { Layers } from '@/types/project';
import type { Shape } from '@/types/scene';

import { brahmasthanPath } from './brahmasthan';
import { discsPath, fillsPath, hatchPath, type Area } from './paths';
import type { Marks } from './scene-input';
import { MARK_RADIUS, shapesOf } from './styles';

/** `shapes` fill a box of SWATCH_SIZE from its top left, and need a white ground. */
export type LegendEntry = { key: string; text: string; shapes: Shape[] };

export const SWATCH_SIZE: Size = { width: 28, height: 20 };

const SWATCH: Area = { x: 0, y: 0, ...SWATCH_SIZE };
const MIDDLE = { x: 14, y: 10 };
const PATCH = cornersOf<'screen'>({ x: 2, y: 2, width: 24, height: 16 });
const PATCH_PATH = fillsPath([PATCH], SWATCH);
const WALL = 'M3 10H25';

const SWATCHES = {
  boundary: shapesOf({ boundary: WALL }),
  centre: shapesOf({ centre: discsPath([MIDDLE], MARK_RADIUS.centre, SWATCH) }),
  directions: shapesOf({
    quarters: 'M14 19L2 2H10Z',
    corners: 'M14 19L18 2H26Z',
    direction: 'M2 2L14 19L10 2M18 2L14 19L26 2',
  }),
  padas: shapesOf({ padaBand: 'M4 12H24', palePadas: 'M10 12H18', padaTick: 'M10 12V5M18 12V5' }),
  brahmasthan: shapesOf({ brahmasthan: brahmasthanPath(PATCH, 4, SWATCH) }),
  door: shapesOf({ boundary: WALL, door: 'M8 10H20' }),
  exclusion: shapesOf({ exclusion: PATCH_PATH, exclusionHatch: hatchPath([PATCH], MIDDLE, SWATCH) }),
  room: shapesOf({ room: PATCH_PATH }),
  pin: shapesOf({ pin: discsPath([MIDDLE], MARK_RADIUS.pin, SWATCH) }),
};

/** An entry for each kind of thing that the scene shows of this plan. */
export function legendOf({ plan, layers, words }: { plan: Marks; layers: Layers; words: Words }): LegendEntry[] {
  const shown: Record<keyof typeof SWATCHES, boolean> = {
    ...layers,
    boundary: true,
    centre: true,
    door: plan.doors.length > 0,
    exclusion: plan.exclusions.length > 0,
    room: plan.details.some(({ kind }) => kind === 'room'),
    pin: plan.details.some(({ kind }) => kind === 'pin'),
  };
  return (Object.keys(SWATCHES) as (keyof typeof SWATCHES)[])
    .filter((key) => shown[key])
    .map((key) => ({ key, text: words(`legendEntry.${key}`), shapes: SWATCHES[key] }));
}
