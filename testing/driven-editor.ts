import { applyOutcome, chooseTool, openEditor, travel } from '@/lib/editor/editor-state';
import { redo, undo } from '@/lib/editor/history';
import { beginStroke, endStroke, moveStroke } from '@/lib/editor/stroke';
import { TOOLS } from '@/lib/editor/toolbox';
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
  northDeg: 0,
  northSet: true,
  scaleMetresPerPx: null,
};
export const READY = { points: SQUARE, boundary: { closed: true, source: 'manual' } };

/** An editor at zoom 1, driven as fingers drive it. */
export function open(drawing = {}, tool = 'boundary') {
  let ids = 0;
  const editor = {
    state: chooseTool(openEditor({ ...EMPTY, ...drawing }), tool),
    get work() {
      return editor.state.history.present;
    },
    get drawing() {
      return editor.work.drawing;
    },
    apply(outcome) {
      editor.state = applyOutcome(editor.state, outcome);
    },
    touch(path, ms) {
      const context = {
        work: editor.work,
        selection: editor.state.selection,
        page: { width: 1000, height: 1000 },
        zoom: 1,
        newId: () => `id${ids++}`,
      };
      const current = TOOLS[editor.state.tool];
      const grip = current.grip(context, path[0]);
      if (grip) editor.apply(endStroke(path.reduce(moveStroke, beginStroke(grip, path[0], 1)), ms));
      else if (path.length === 1) editor.apply(current.tap(context, path[0]));
    },
    tap: (...points) => points.forEach((point) => editor.touch([point], 80)),
    drag: (...path) => editor.touch(path, 900),
    hold: (point) => editor.touch([point], 900),
    undo: () => (editor.state = travel(editor.state, undo(editor.state.history))),
    redo: () => (editor.state = travel(editor.state, redo(editor.state.history))),
    doorEnds: () =>
      editor.drawing.doors.map((each) =>
        doorSegment(editor.drawing.points, each).map(({ x, y }) => [Math.round(x), Math.round(y)]),
      ),
  };
  return editor;
}
