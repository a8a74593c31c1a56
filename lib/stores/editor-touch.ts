import { beginStroke, dragOutcome, endStroke, hasMoved, HOLD_MS, moveStroke, type Stroke } from '@/lib/editor/stroke';
import { TOOLS } from '@/lib/editor/toolbox';
import { haptics } from '@/lib/platform/haptics';
import { oncePerFrame } from '@/lib/utils/once-per-frame';
import type { HeldTouch, PlanTouch } from '@/types/plan-touch';

import type { Editor } from './editor';

function follow(editor: Editor, first: Stroke): HeldTouch {
  const { history, tool } = editor.getState();
  const startedAt = Date.now();
  const nextFrame = oncePerFrame();
  let stroke = first;

  const holdTimer = setTimeout(() => {
    if (hasMoved(stroke)) return;
    const deleting = stroke.grip.hold !== undefined;
    if (deleting) haptics.tick();
    editor.preview({ focus: stroke.grip.anchor, deleting });
  }, HOLD_MS);

  const cancel = (): void => {
    clearTimeout(holdTimer);
    nextFrame.cancel();
    editor.preview(null);
  };

  return {
    cancel,
    move(at) {
      stroke = moveStroke(stroke, at);
      if (hasMoved(stroke)) nextFrame.run(() => editor.preview(dragOutcome(stroke)));
    },
    release(at) {
      cancel();
      // The other thumb may have pressed Undo, or another tool, in the meantime.
      const now = editor.getState();
      if (now.history === history && now.tool === tool)
        editor.apply(endStroke(moveStroke(stroke, at), Date.now() - startedAt));
    },
  };
}

/** Hands the fingers on the plan to the chosen tool. */
export function createEditorTouch(editor: Editor): PlanTouch {
  return {
    press(at, zoom) {
      const { tool, history } = editor.getState();
      const grip = TOOLS[tool].grip(editor.contextFor(history.present, zoom), at);
      return grip && follow(editor, beginStroke(grip, at, zoom));
    },
    tap: (at, zoom) => editor.apply((work) => TOOLS[editor.getState().tool].tap(editor.contextFor(work, zoom), at)),
  };
}
