import { hintFor } from '@/lib/editor/editor-hint';
import * as transitions from '@/lib/editor/editor-state';
import { landFinger, liftFinger, moveFinger } from '@/lib/editor/finger';
import { toolNamed } from '@/lib/editor/toolbox';
import { i18n, wordsFor } from '@/lib/i18n';
import { doorSegment } from '@/lib/vastu/door';

export const at = (x, y) => ({ x, y });
export const SQUARE = [at(100, 100), at(900, 100), at(900, 900), at(100, 900)];
export const door = (edgeIndex, t0, t1) => ({ id: `d${edgeIndex}-${t0}`, edgeIndex, t0, t1, label: 'Door' });
export const EMPTY = {
  points: [],
  boundary: { closed: false, source: 'manual' },
  doors: [],
  exclusions: [],
  details: [],
  openShapes: { exclusion: [], room: [] },
  northDeg: 0,
  northSet: true,
  northFacingDeg: null,
  scaleMetresPerPx: null,
};
export const READY = { points: SQUARE, boundary: { closed: true, source: 'manual' } };

const page = { width: 1000, height: 1000 };

/** An editor at zoom 1, driven as fingers drive it. Without a tool, it has the one that it opens with. */
export function open(drawing = {}, tool?) {
  let ids = 0;
  const around = {
    page,
    zoom: 1,
    seen: { x: 0, y: 0, ...page },
    padaMethod: 'rectangle',
    unit: 'feet',
    t: i18n.t,
    words: wordsFor('en'),
    newId: () => `id${ids++}`,
  } as any;
  const run = (transition, ...rest) => void (editor.state = transition(editor.state, around, ...rest));
  const editor = {
    around,
    state: transitions.openEditor({ ...EMPTY, ...drawing } as any, around),
    get context() {
      return transitions.contextOf(editor.state, around);
    },
    get drawing() {
      return editor.state.history.present;
    },
    get hint() {
      return hintFor(editor.state.tool, editor.context, editor.state.notice, null).text;
    },
    get controls() {
      return toolNamed(editor.state.tool).controls(editor.context);
    },
    get buttons() {
      const { buttons = [], panel, overPlan } = editor.controls;
      return [buttons, overPlan ?? [], panel?.underField ?? [], ...(panel?.rows ?? [])].flat();
    },
    apply: (outcome) => run(transitions.applyOutcome, outcome),
    choose: (name) => run(transitions.chooseTool, name),
    undo: () => run(transitions.undoStep),
    redo: () => run(transitions.redoStep),
    /** Whether the way was open. */
    leave(way) {
      run(transitions.leaveTool, way);
      return !editor.state.leaveRefused;
    },
    touch(path, ms) {
      const { grip, tap } = toolNamed(editor.state.tool);
      const held = grip?.(editor.context, path[0]);
      if (held) editor.apply(liftFinger(path.reduce(moveFinger, landFinger(held, path[0], around.zoom)), ms));
      else if (path.length === 1) editor.apply(tap?.(editor.context, path[0]) ?? {});
    },
    tap: (...points) => points.forEach((point) => editor.touch([point], 80)),
    drag: (...path) => editor.touch(path, 900),
    hold: (point) => editor.touch([point], 900),
    press: (name) => editor.apply(editor.buttons.find(({ label }) => label === name).press()),
    type: (text) => editor.apply(editor.controls.panel.field.type(text)),
    answer(text?, choice?) {
      const question = editor.state.question as any;
      editor.apply(question.confirmed ?? question.answer(choice ?? question.choice?.value).parse(text).outcome);
    },
    /** Runs the latest task to its end, and takes its result if it is still wanted. */
    async work(plan?) {
      const { task, owner } = editor.state.running;
      const action = await task.run(plan, async () => undefined);
      if (task.isWanted(editor.drawing, editor.state.toolStates[owner])) {
        run(transitions.applyOutcome, action(editor.drawing), owner);
      }
    },
    doorEnds: () =>
      editor.drawing.doors.map((each) =>
        doorSegment(editor.drawing.points, each).flatMap(({ x, y }) => [Math.round(x), Math.round(y)]),
      ),
  };
  if (tool) editor.choose(tool);
  return editor;
}
