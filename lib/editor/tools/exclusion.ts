import { frameFloorOrPage } from '@/lib/editor/framing';
import { bold } from '@/lib/editor/handle-painter';
import { itemButtons, putDownButton, selectedText } from '@/lib/editor/item-controls';
import { freshLabel, putItem } from '@/lib/editor/items';
import {
  gripNewArea,
  openOutline,
  openShapeButtons,
  openShapeHint,
  tapNewArea,
  withOpenShape,
  type NewArea,
} from '@/lib/editor/new-area';
import { outlineHandles } from '@/lib/editor/outline';
import type { Tool, ToolContext } from '@/lib/editor/tool';
import { COLOUR } from '@/lib/scene/styles';

declare module '@/lib/editor/tool' {
  interface ToolStates {
    exclusion: null;
  }
}

function newExclusion({ drawing, newId }: ToolContext): NewArea<never> {
  // One id for the whole of a drag, so that what is drawn keeps its keys.
  let id: string | undefined;
  return {
    kind: 'exclusion',
    finish(points) {
      const exclusion = { id: (id ??= newId()), points, label: freshLabel(drawing, 'exclusion') };
      const { changes, selected } = putItem(drawing, 'exclusions', exclusion);
      return { selected, changes: { ...changes, ...withOpenShape(drawing, 'exclusion', []) } };
    },
  };
}

export const exclusionTool: Tool<null> = {
  freshState: () => null,
  button: ({ t }) => ({ place: 'toolbar', icon: 'texture-box', label: t('editor.exclusion.name') }),
  shows: 'grid',
  framing: frameFloorOrPage,
  grip: (context, at) => gripNewArea(context, newExclusion(context), at),
  tap: (context, at) => tapNewArea(context, newExclusion(context), at),
  openShape: ({ openShapes: { exclusion: points } }) => (points.length ? { points, colour: COLOUR.exclusion } : null),

  hint: (context) =>
    context.drawing.openShapes.exclusion.length
      ? openShapeHint(context, 'exclusion')
      : { text: selectedText(context) ?? context.t('editor.exclusion.hint') },

  controls: (context) => ({
    buttons: context.drawing.openShapes.exclusion.length
      ? openShapeButtons(context, 'exclusion')
      : [...itemButtons(context), putDownButton(context)],
  }),

  handles(context, paint) {
    const outline = openOutline(context, newExclusion(context));
    return [
      ...paint.casedLine('held-line', outline.points, false, bold(COLOUR.exclusion)),
      ...outlineHandles(outline, COLOUR.exclusion, context.zoom, paint),
    ];
  },
};
