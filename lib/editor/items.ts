import { LIMITS } from '@/lib/constants/limits';
import { distance, type Point } from '@/lib/geometry/point';
import { containsPoint, edgesOf, signedArea } from '@/lib/geometry/polygon';
import { distanceToSegment } from '@/lib/geometry/segment';
import { STOCK_LABEL } from '@/lib/readings/wording';
import { doorSegment } from '@/lib/vastu/door';
import type { DetailCategory, Drawing } from '@/types/project';

import { nearest, REACH, SAME_SPOT } from './reach';
import { refuse, type ItemList, type ItemRef, type Outcome, type ToolContext } from './tool';

export type Item<List extends ItemList = ItemList> = Drawing[List][number];
type Placed = Pick<ToolContext, 'drawing' | 'zoom'>;

/** In screen units. Short of a thumb's reach, so that a room can be tapped beside its pin or its door. */
const MARK_REACH = 14;

export function selectedIn<List extends ItemList>(
  { drawing, selected }: Pick<ToolContext, 'drawing' | 'selected'>,
  list: List,
): Item<List> | undefined {
  const items: Item<List>[] = drawing[list];
  return selected?.list === list ? items.find(({ id }) => id === selected.id) : undefined;
}

export function refuseIfFull({ drawing, t }: ToolContext, list: ItemList): Outcome | null {
  return drawing[list].length >= LIMITS.items ? refuse(t(`editor.items.tooMany.${list}`, LIMITS)) : null;
}

/** Replaces the item with the same id, or adds this one, and selects it. */
export function putItem<List extends ItemList>(drawing: Drawing, list: List, item: Item<List>): Outcome {
  const items: Item<List>[] = drawing[list];
  const known = items.some(({ id }) => id === item.id);
  return {
    changes: { [list]: known ? items.map((each) => (each.id === item.id ? item : each)) : [...items, item] },
    selected: { list, id: item.id },
  };
}

/** "Door 3", or the next number that no other has. */
export function freshLabel(drawing: Drawing, kind: keyof typeof STOCK_LABEL): string {
  const labels = drawing[`${kind}s`].map(({ label }) => label);
  let n = labels.length + 1;
  while (labels.includes(`${STOCK_LABEL[kind]} ${n}`)) n++;
  return `${STOCK_LABEL[kind]} ${n}`;
}

export function freshNumber({ details }: Drawing, category: DetailCategory): number {
  return 1 + Math.max(0, ...details.filter((detail) => detail.category === category).map(({ number }) => number));
}

export function pinAt({ drawing, zoom }: Placed, at: Point): Item<'details'> | undefined {
  const pins = drawing.details.filter(({ kind }) => kind === 'pin');
  return nearest(pins, ({ points }) => distance(points[0], at), MARK_REACH / zoom);
}

/** The smallest area of these lists round the point or, failing that, one whose edge is at it. */
export function areaAt({ drawing, zoom }: Placed, at: Point, lists: ('exclusions' | 'details')[]): ItemRef | undefined {
  const areas = lists
    .flatMap((list) => drawing[list].map(({ id, points }) => ({ list, id, points })))
    .filter(({ points }) => points.length > 1);
  const around = areas.filter(({ points }) => containsPoint(points, at));
  const gapTo = (points: Point[]): number => Math.min(...edgesOf(points).map((edge) => distanceToSegment(edge, at)));
  const area =
    nearest(around, ({ points }) => Math.abs(signedArea(points)), Infinity) ??
    nearest(areas, ({ points }) => gapTo(points), SAME_SPOT / zoom);
  return area && { list: area.list, id: area.id };
}

/** What a tap means: a pin or a door before the area round it. */
export function itemAt(context: Placed, at: Point): ItemRef | undefined {
  const { points, doors } = context.drawing;
  const pin = pinAt(context, at);
  if (pin) return { list: 'details', id: pin.id };
  const area = areaAt(context, at, ['exclusions', 'details']);
  const reach = (area ? MARK_REACH : REACH) / context.zoom;
  const door = nearest(doors, (each) => distanceToSegment(doorSegment(points, each), at), reach);
  return door ? { list: 'doors', id: door.id } : area;
}
