import { boundingBox, boxAround, boxesMeet, cornersOf, reachOf } from '@/lib/geometry/box';
import { centroidOf } from '@/lib/geometry/centroid';
import { clipPolygon } from '@/lib/geometry/clip';
import { between, moved, type ScreenPoint } from '@/lib/geometry/point';
import { edgesOf, signedArea, type Polygon } from '@/lib/geometry/polygon';
import type { Shape } from '@/types/scene';

import { freeCorner, keepClear, place, type LabelStyle } from './label-layout';
import { crossPath, fillsPath, linesPath, type Area } from './paths';
import { onScreen, type GridStage } from './stage';
import { COLOUR, MARK_RADIUS, shapesOf } from './styles';

const STYLE: LabelStyle = { bold: false, colour: COLOUR.brahmasthan, background: COLOUR.paper };
/** The label stays on the plan while it is not much wider than the Brahmasthan and hides little of the floor. */
const LABEL_AT_MOST = { width: 1.35, floor: 0.07 };
const KEY = { swatch: 14, padding: 4 };

const middleOf = (corners: Polygon<'screen'>): ScreenPoint => between(corners[0], corners[2], 0.5);

/** Its tint, its outline and a cross at its middle, which need not be the floor's centre. */
export function brahmasthanShapes(corners: Polygon<'screen'>, cross: number, area: Area): Shape[] {
  const lines = linesPath(edgesOf(corners), area) + crossPath(middleOf(corners), cross, area);
  return shapesOf({ brahmasthanWash: fillsPath([corners], area), brahmasthanCasing: lines, brahmasthan: lines });
}

/** The label and a swatch in a corner of the screen, as on a map: side by side or stacked. Null without room. */
function placeAsKey({ layout, captions, centre, area }: GridStage, stacked: boolean): Shape[] | null {
  const caption = captions.brahmasthan;
  const room = KEY.swatch + KEY.padding;
  const way = stacked ? { x: 0, y: 1 } : { x: 1, y: 0 };
  const size = { width: caption.width + way.x * room + 2, height: caption.height + way.y * room + 2 };
  const spot = freeCorner(layout, size, centre);
  if (!spot) return null;
  place(layout, 'brahmasthan', caption, STYLE, [moved(spot, way, room / 2)]);
  const swatch = moved(spot, way, -reachOf(caption, way));
  keepClear(layout, swatch, KEY.swatch / 2);
  const corners = cornersOf(boxAround<'screen'>(swatch, { width: KEY.swatch, height: KEY.swatch }));
  return brahmasthanShapes(corners, KEY.swatch / 4, area).map((shape) => ({ ...shape, key: `${shape.key}Key` }));
}

/** Inside the Brahmasthan, as near to its middle as the centre marks allow, or as a key where that will not do. */
export function placeBrahmasthanLabel(stage: GridStage): Shape[] {
  const { plan, grid, camera, layout, captions, outline } = stage;
  const caption = captions.brahmasthan;
  const corners = onScreen(camera, grid.brahmasthan);
  const seen = clipPolygon(corners, layout.screen);
  if (seen.length < 3) return [];
  keepClear(layout, middleOf(corners), MARK_RADIUS.cross);
  const tooLarge =
    caption.width > LABEL_AT_MOST.width * boundingBox(corners).width ||
    caption.width * caption.height > LABEL_AT_MOST.floor * Math.abs(signedArea(outline));
  const asKey = (): Shape[] | null => placeAsKey(stage, false) ?? placeAsKey(stage, true);
  const key = tooLarge ? asKey() : null;
  if (key) return key;
  const { x, y } = centroidOf([seen]);
  const first = MARK_RADIUS.cross + caption.height / 2 + 2;
  const spots = [first, first + 6, first + 12, 0].flatMap((down) => [down, -down].map((dy) => ({ x, y: y + dy })));
  const regions = [...plan.exclusions, ...plan.details].map(({ points }) => boundingBox(onScreen(camera, points)));
  const hidesNone = (spot: ScreenPoint): boolean =>
    !regions.some((region) => boxesMeet(region, boxAround(spot, caption)));
  return place(layout, 'brahmasthan', caption, STYLE, [...spots.filter(hidesNone), ...spots]) ? [] : (asKey() ?? []);
}
