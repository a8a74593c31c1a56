import * as fc from 'fast-check';

import { between, distance } from '@/lib/geometry/point';
import { edgeAt } from '@/lib/geometry/polygon';
import { doorMidpoint, doorSegment } from '@/lib/vastu/door';
import { at, door, open, READY, SQUARE } from '@/testing/driven-editor';
import { ring } from '@/testing/sample-plans';

import { insertHandles } from './outline';

const L = ring(108, 62, 555, 62, 555, 419, 290, 419, 290, 516, 108, 516);
const ON_TOP = door(0, 120 / 447, 164 / 447);
const onTheL = (doors = [ON_TOP]) => open({ ...READY, points: L, doors }, 'boundary');
const plusses = ({ drawing: { points, doors } }) => insertHandles({ points, closed: true, blocked: doors } as any, 1);

test('a door goes to whichever edge runs under it when its wall is split', () => {
  const editor = onTheL();
  editor.drag(plusses(editor)[0].point, at(160, 62));
  expect([editor.drawing.doors[0].edgeIndex, editor.doorEnds()]).toEqual([1, [[228, 62, 272, 62]]]);
});

test('a door keeps its place and width when its wall is lengthened', () => {
  const editor = onTheL();
  editor.drag(L[0], at(10, 62));
  expect(editor.doorEnds()).toEqual([[228, 62, 272, 62]]);
});

test('a door that its wall can no longer hold is dropped and counted, and Undo brings it back', () => {
  const editor = onTheL();
  editor.drag(L[1], at(250, 62));
  expect([editor.drawing.doors, editor.state.notice]).toEqual([
    [],
    { kind: 'undoable', text: '1 door was dropped with its wall.' },
  ]);
  editor.undo();
  expect(editor.drawing.doors).toEqual([ON_TOP]);
});

test.each(['nothing', 'another tool', 'a restart'])(
  'a corner dragged far in and back moves no door, with %s between',
  (pause) => {
    let editor = onTheL([ON_TOP, door(1, 0.7, 0.8)]);
    const before = editor.doorEnds();
    for (const corner of ring(420, 220, 555, 82, 555, 62)) {
      editor.drag(editor.drawing.points[1], corner);
      expect(doorMidpoint(editor.drawing.points, editor.drawing.doors[0]).x).toBeCloseTo(250);
      if (pause === 'another tool') ['door', 'boundary'].forEach(editor.choose);
      if (pause === 'a restart') editor = open(JSON.parse(JSON.stringify(editor.drawing)), 'boundary');
    }
    expect(editor.doorEnds()[0]).toEqual(before[0]);
  },
);

test('deleting a spare corner of a straight wall and closing again keeps its doors', () => {
  const points = [SQUARE[0], at(500, 104), ...SQUARE.slice(1)];
  const editor = open({ ...READY, points, doors: [door(0, 0.25, 0.5), door(1, 0.5, 0.75)] }, 'boundary');
  editor.hold(points[1]);
  expect(editor.hint).toBe('Point deleted. Tap the large point to close.');
  editor.tap(SQUARE[1]);
  expect([editor.drawing.boundary.closed, editor.doorEnds()]).toEqual([
    true,
    [
      [200, 100, 300, 100],
      [700, 100, 800, 100],
    ],
  ]);
});

test('no insert handle lies on a door', () => {
  const editor = open({ ...READY, doors: [door(0, 0.4, 0.7), door(1, 0, 1)] });
  expect(plusses(editor).map(({ point }) => point)).toEqual(ring(260, 100, 500, 900, 100, 500));
});

test('over any edits a door is never slid or narrowed, and each that goes is counted', () => {
  const shift = fc.integer({ min: -120, max: 120 });
  const edit = fc.record({
    kind: fc.constantFrom('corner', 'corner', 'plus', 'delete'),
    pick: fc.nat(),
    shift,
    by: shift,
  });
  const doors = [ON_TOP, door(0, 0.8, 0.9), door(1, 0.4, 0.5), door(2, 0.2, 0.4), door(5, 0.45, 0.55)];
  let carried = 0;
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 8 }), (edits) => {
      const editor = onTheL(doors);
      for (const { kind, pick, shift, by } of edits) {
        const before = editor.drawing;
        const grips = kind === 'plus' ? plusses(editor).map(({ point }) => point) : before.points;
        const from = grips[pick % grips.length] ?? before.points[0];
        if (kind === 'delete' && before.points.length > 3) editor.hold(from);
        else editor.drag(from, at(from.x + 30, from.y), at(from.x + shift, from.y + by));
        const gone = before.doors.length - editor.drawing.doors.length;
        expect(editor.hint.match(/(\d+) doors? w/)?.[1]).toBe(gone ? String(gone) : undefined);
        if (!editor.drawing.boundary.closed) editor.tap(editor.drawing.points[0]);
        if (pick % 3 === 0) ['door', 'boundary'].forEach(editor.choose);
        if (pick % 4 === 0) [editor.undo, editor.redo].forEach((step) => step());

        for (const now of editor.drawing.doors) {
          const first = doors.find(({ id }) => id === now.id);
          const [was, is] = [doorSegment(L, first), doorSegment(editor.drawing.points, now)];
          const along = edgeAt(L, first.edgeIndex).every(({ y }) => y === was[0].y) ? 'x' : 'y';
          expect(distance(...is)).toBeCloseTo(distance(...was), 1);
          expect(between(...is, 0.5)[along]).toBeCloseTo(between(...was, 0.5)[along], 1);
          carried += Number(distance(is[0], was[0]) > 1);
        }
      }
    }),
    { seed: 12, numRuns: 150 },
  );
  expect(carried).toBeGreaterThan(300);
});
