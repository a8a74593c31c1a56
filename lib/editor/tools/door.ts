import { doorHandles, gripDoor, stretchDoor } from '@/lib/editor/door-grip';
import { frameFloorOrPage } from '@/lib/editor/framing';
import { itemButtons, putDownButton, selectedText } from '@/lib/editor/item-controls';
import { freshLabel, refuseIfFull, selectedIn } from '@/lib/editor/items';
import { edgesNear, nearest, REACH } from '@/lib/editor/reach';
import { refuse, type Grip, type Tool, type ToolContext } from '@/lib/editor/tool';
import { distance, heading, type Point } from '@/lib/geometry/point';
import { edgeAt } from '@/lib/geometry/polygon';
import { distanceToSegment, type Segment } from '@/lib/geometry/segment';
import { runAlong } from '@/lib/geometry/square';
import { doorSegment } from '@/lib/vastu/door';
import type { Door } from '@/types/project';

declare module '@/lib/editor/tool' {
  interface ToolStates {
    door: null;
  }
}

/** Within 45° of the edge, either way. */
function runsAlong(edge: Segment, from: Point, to: Point): boolean {
  return Math.abs(runAlong(heading(...edge), from, to)) >= distance(from, to) * Math.SQRT1_2;
}

function gripNewDoor(context: ToolContext, edges: number[], at: Point): Grip {
  const { drawing, t } = context;
  const { points } = drawing;
  const named = { id: context.newId(), label: freshLabel(drawing, 'door') };
  return {
    anchor: at,
    tap: () => ({ selected: null }),
    drag(to) {
      // Near a corner more than one wall is within reach, and the drag shows which is meant.
      const followed = edges.filter((index) => runsAlong(edgeAt(points, index), at, to));
      const gapTo = (index: number): number =>
        distanceToSegment(edgeAt(points, index), at) + distanceToSegment(edgeAt(points, index), to);
      const edgeIndex = nearest(followed, gapTo, Infinity);
      if (edgeIndex === undefined) return { focus: to, ...refuse(t('editor.door.acrossWall')) };
      const outcome = stretchDoor(context, { ...named, edgeIndex }, at, to);
      return { focus: outcome.focus, ...(refuseIfFull(context, 'doors') ?? outcome) };
    },
  };
}

export const doorTool: Tool<null> = {
  freshState: () => null,
  button: ({ t }) => ({ place: 'toolbar', icon: 'door-open', label: t('editor.door.name') }),
  shows: 'grid',
  framing: frameFloorOrPage,
  tap: () => ({ selected: null }),
  controls: (context) => ({ buttons: [...itemButtons(context), putDownButton(context)] }),

  grip(context, at) {
    const { points, doors, boundary } = context.drawing;
    const edges = boundary.closed ? edgesNear(points, at, REACH / context.zoom) : [];
    const gapTo = (door: Door): number => distanceToSegment(doorSegment(points, door), at);
    // A door round the corner must not take a finger that has landed on this wall.
    const onThisWall = doors.filter(({ edgeIndex }) => edgeIndex === edges[0]);
    const grips = onThisWall.sort((a, b) => gapTo(a) - gapTo(b)).map((door) => gripDoor(context, door, at));
    return grips.find(Boolean) ?? (edges.length ? gripNewDoor(context, edges, at) : null);
  },

  hint(context) {
    const { drawing, t } = context;
    return {
      text: selectedText(context) ?? t(drawing.boundary.closed ? 'editor.door.hint' : 'editor.door.needsBoundary'),
    };
  },

  handles(context, paint) {
    const door = selectedIn(context, 'doors');
    return door ? doorHandles(context, door, paint) : [];
  },
};
