import * as fc from 'fast-check';

import { polygonFault } from '@/lib/geometry/polygon';
import { decodeRecord, encodeRecord } from '@/lib/storage/record-format';
import { at, door, EMPTY, open, READY } from '@/testing/driven-editor';
import { STORED_PROJECT } from '@/testing/stored-project';

import { stillScene } from './editor-scene';
import { TOOL_NAMES } from './toolbox';

const view = { camera: { zoom: 0.4, x: 0, y: 0 }, viewport: { width: 400, height: 400 }, overdraw: 0, reserved: [] };
const layers = { directions: true, padas: true, brahmasthan: true };
const sceneOf = ({ state, context }) => stillScene({ state, context, layers, view: view as any }, { part: 'nothing' });

test('no run of touches and buttons leaves a drawing that cannot be stored or drawn, and Undo returns to the start', () => {
  const cell = fc.integer({ min: 0, max: 10 }).map((index) => index * 100);
  const point = fc.tuple(cell, cell).map(([x, y]) => at(x, y));
  const move = fc.record({
    kind: fc.constantFrom('choose', 'tap', 'tap', 'tap', 'drag', 'drag', 'hold', 'press', 'undo', 'redo'),
    tool: fc.constantFrom('boundary', ...TOOL_NAMES.filter((name) => name !== 'facing')),
    from: point,
    to: point,
    pick: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(move, { minLength: 40, maxLength: 80 }), (moves) => {
      const start = { ...EMPTY, ...READY, doors: [door(0, 0.2, 0.3), door(2, 0.5, 0.9)] };
      const editor = open(start, 'boundary');
      for (const { kind, tool, from, to, pick } of moves) {
        const buttons = editor.buttons.filter(({ disabled }) => !disabled);
        if (kind === 'choose') editor.choose(tool);
        else if (kind !== 'press') editor[kind](from, to);
        else if (buttons.length) editor.press(buttons[pick % buttons.length].label);
        if (editor.state.question) editor.answer('12');

        const { points, boundary, doors, exclusions, details } = editor.drawing;
        const rooms = details.filter((detail) => detail.kind === 'room');
        const polygons = [
          ...(boundary.closed ? [points] : []),
          ...[...exclusions, ...rooms].map((each) => each.points),
        ];
        expect(doors.filter(({ edgeIndex, t0, t1 }) => !(t0 < t1 && edgeIndex < points.length))).toEqual([]);
        expect(polygons.map(polygonFault).filter(Boolean)).toEqual([]);
        expect(editor.hint).not.toMatch(/undefined|NaN|editor\./);
      }
      const project = { ...STORED_PROJECT, ...editor.drawing };
      expect(decodeRecord(project.id, encodeRecord({ project, exports: [] }))).toEqual({ project, exports: [] });
      expect(JSON.stringify(sceneOf(editor))).not.toContain('NaN');
      while (editor.state.history.past.length) editor.undo();
      expect(editor.drawing).toEqual(start);
    }),
    { seed: 7, numRuns: 80 },
  );
});

test.each(TOOL_NAMES.filter((name) => name !== 'room'))('an open room is drawn under the tool %s', (tool) => {
  const editor = open({ ...READY, openShapes: { exclusion: [], room: [at(200, 200), at(300, 200)] } }, tool);
  expect(sceneOf(editor).shapes.map(({ key }) => key)).toContain('open-room');
});

test.each(['arrow', 'scale', 'detect'])('no label covers the page under the tool %s', (tool) => {
  expect(sceneOf(open({ ...READY, doors: [door(0, 0.2, 0.3)] }, tool)).labels).toEqual([]);
});

test('the user’s zoom outlasts a change of tool only while the view’s subject is the same', () => {
  const editor = open(READY);
  const refitsAfter = (tool) => (editor.choose(tool), editor.state.refits);
  expect(['door', 'boundary', 'north', 'arrow', 'door'].map(refitsAfter)).toEqual([0, 0, 1, 1, 2]);
});
