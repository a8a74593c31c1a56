import {
  dragOutcome,
  HOLD_MS,
  isDragging,
  isHolding,
  landFinger,
  liftFinger,
  moveFinger,
  type HeldFinger,
} from '@/lib/editor/finger';
import { isRefused, type Outcome, type Preview } from '@/lib/editor/tool';
import { toolNamed } from '@/lib/editor/toolbox';
import { haptics } from '@/lib/platform/haptics';
import { oncePerFrame } from '@/lib/platform/timing';
import type { HeldTouch, PlanTouch } from '@/types/plan-touch';

import type { Editor } from './editor';

function applyTouch(editor: Editor, outcome: Outcome<unknown>): void {
  if (!isRefused(outcome) && !outcome.next && (outcome.changes || outcome.state || outcome.selected)) haptics.tick();
  editor.apply(outcome);
}

function follow(editor: Editor, landed: HeldFinger): HeldTouch {
  const stateAtLanding = editor.getState();
  const landedAt = Date.now();
  const elapsed = (): number => Date.now() - landedAt;
  const nextFrame = oncePerFrame();
  let finger = landed;
  editor.show({});

  const show = (elapsedMs: number): void => {
    const shown = editor.preview.getState();
    const preview: Preview = isDragging(finger, elapsedMs)
      ? dragOutcome(finger)
      : { focus: finger.grip.anchor, deleting: isHolding(finger, elapsedMs) };
    if ((preview.clickedSquare && !shown?.clickedSquare) || (preview.deleting && !shown?.deleting)) haptics.tick();
    editor.show(preview);
  };
  const holdTimer = setTimeout(() => show(HOLD_MS), HOLD_MS);

  const cancel = (): void => {
    clearTimeout(holdTimer);
    nextFrame.cancel();
    editor.show(null);
  };

  return {
    cancel,
    move(at) {
      finger = moveFinger(finger, at);
      if (elapsed() >= HOLD_MS || isDragging(finger, elapsed())) nextFrame.run(() => show(elapsed()));
    },
    release(at) {
      cancel();
      // The other thumb may have pressed Undo, or another tool, in the meantime.
      if (editor.getState() === stateAtLanding) applyTouch(editor, liftFinger(moveFinger(finger, at), elapsed()));
    },
  };
}

/** Hands the fingers on the plan to the tool in hand. */
export function createEditorTouch(editor: Editor): PlanTouch {
  return {
    press(at, zoom) {
      const grip = toolNamed(editor.getState().tool).grip?.({ ...editor.context(), zoom }, at);
      return grip ? follow(editor, landFinger(grip, at, zoom)) : null;
    },
    tap(at, zoom) {
      const outcome = toolNamed(editor.getState().tool).tap?.({ ...editor.context(), zoom }, at);
      if (outcome) applyTouch(editor, outcome);
    },
  };
}

/** Gives the finger's preview now, and again at each change. Returns the way to stop. */
export function watchPreview({ preview }: Editor, onPreview: (preview: Preview) => void): () => void {
  const pass = (latest: Preview | null): void => {
    if (latest) onPreview(latest);
  };
  pass(preview.getState());
  return preview.subscribe(pass);
}
