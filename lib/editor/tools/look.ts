import { frameFloorOrPage } from '@/lib/editor/framing';
import { doorHandles, gripDoor } from '@/lib/editor/door-grip';
import { bold } from '@/lib/editor/handle-painter';
import { itemButtons, putDownButton, selectedText } from '@/lib/editor/item-controls';
import { gripWhole, pinHandles } from '@/lib/editor/item-grip';
import { itemAt, putItem, selectedIn, type Item } from '@/lib/editor/items';
import { gripOutline, outlineHandles, type Outline } from '@/lib/editor/outline';
import { REACH, SAME_SPOT } from '@/lib/editor/reach';
import type { Outcome, Tool, ToolContext } from '@/lib/editor/tool';
import { distance, type Point } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { COLOUR } from '@/lib/scene/styles';

declare module '@/lib/editor/tool' {
  interface ToolStates {
    look: null;
  }
}

type SelectedOutline = { list: 'exclusions' | 'details'; item: Item<'exclusions' | 'details'>; outline: Outline };

/** The selected pin, room or exclusion. */
function selectedOutline(context: ToolContext): SelectedOutline | null {
  const list = context.selected?.list === 'exclusions' ? 'exclusions' : 'details';
  const item = selectedIn(context, list);
  if (!item) return null;
  const reshape = (points: Point[]): Outcome => putItem(context.drawing, list, { ...item, points });
  return { list, item, outline: { points: item.points, closed: true, reshape } };
}

/** No tool in hand. A tap selects an item, and only that item can be changed. */
export const lookTool: Tool<null> = {
  freshState: () => null,
  shows: 'grid',
  framing: frameFloorOrPage,
  tap: (context, at) => ({ selected: itemAt(context, at) ?? null }),

  grip(context, at) {
    const door = selectedIn(context, 'doors');
    if (door) return gripDoor(context, door, at);
    const held = selectedOutline(context);
    if (!held) return null;
    const { list, item, outline } = held;
    const [first] = item.points;
    if (item.points.length === 1) {
      return distance(first, at) * context.zoom <= REACH ? gripWhole(context, list, item, first) : null;
    }
    const whole = containsPoint(item.points, at) ? gripWhole(context, list, item, at) : null;
    const grip = gripOutline(outline, context, at) ?? whole;
    if (!grip) return null;
    // A handle reaches over its neighbours for a drag, but a tap on one of those means the neighbour.
    const isOnHandle = grip !== whole && distance(grip.anchor, at) * context.zoom <= SAME_SPOT;
    const other = itemAt(context, at);
    return other && other.id !== item.id && !isOnHandle ? { ...grip, tap: () => ({ selected: other }) } : grip;
  },

  hint(context) {
    const text = selectedText(context);
    return text ? { text, aside: context.t('editor.look.adjust') } : { text: context.t('editor.look.hint') };
  },

  controls(context) {
    const buttons = itemButtons(context);
    const deselect = { ...putDownButton(context), press: () => ({ selected: null }) };
    return { buttons: buttons.length ? [...buttons, deselect] : [] };
  },

  handles(context, paint) {
    const door = selectedIn(context, 'doors');
    if (door) return doorHandles(context, door, paint);
    const held = selectedOutline(context);
    if (!held) return [];
    const { points } = held.item;
    if (points.length === 1) return pinHandles(points, paint);
    const colour = held.list === 'exclusions' ? COLOUR.exclusion : COLOUR.detail;
    return [
      ...paint.casedLine('held-line', points, true, bold(colour)),
      ...outlineHandles(held.outline, colour, context.zoom, paint),
    ];
  },
};
