import * as fc from 'fast-check';

import { polygonFault } from '@/lib/geometry/polygon';
import { projectSchema } from '@/lib/validations/project';
import { at, door, EMPTY, open, READY, SQUARE } from '@/testing/driven-editor';

import { backToOpenShape, chooseTool, openEditor } from './editor-state';
import { saveDetail } from './tools/areas';
import { acceptBoundary, clearBoundary, replacingLosesWork } from './tools/boundary';
import { setScale } from './tools/scale';

describe('the boundary', () => {
  test('closes at a tap on its first point, and then asks for north only if it is unset', () => {
    for (const northSet of [false, true]) {
      const editor = open({ northSet });
      editor.tap(...SQUARE, at(110, 108));
      expect(editor.drawing).toMatchObject(READY);
      expect(editor.state.tool).toBe(northSet ? 'boundary' : 'north');
    }
  });

  test.each([
    ['crosses-itself', [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]]],
    ['no-area', [at(100, 100), at(300, 100), at(800, 100)]],
    ['too-few-points', SQUARE.slice(0, 2)],
  ])('refuses to close: %s', (refusal, points) => {
    const editor = open();
    editor.tap(...points, points[0]);
    expect(editor.state.message).toEqual({ kind: 'refused', refusal });
    expect(editor.drawing).toMatchObject({ points, boundary: { closed: false } });
  });

  test('takes no point from a double tap or from far off the page', () => {
    const editor = open();
    editor.tap(at(100, 100), at(500, 100), at(503, 102), at(1200, 500), at(1010, 500));
    expect(editor.drawing.points).toEqual([at(100, 100), at(500, 100), at(1000, 500)]);
  });

  test('moves a point by as much as the finger moved, as one step', () => {
    const editor = open(READY);
    editor.drag(at(910, 110), at(930, 120), at(960, 130));
    expect(editor.drawing.points[1]).toEqual(at(950, 120));
    editor.undo();
    expect(editor.drawing.points).toEqual(SQUARE);
    editor.redo();
    expect(editor.drawing.points[1]).toEqual(at(950, 120));
  });

  test('refuses a drop that crosses it', () => {
    const editor = open(READY);
    editor.drag(SQUARE[1], at(50, 500));
    expect(editor.state.message).toEqual({ kind: 'refused', refusal: 'crosses-itself' });
    expect(editor.state.history.past).toEqual([]);
  });

  test('keeps a point that was held and then nudged, even back to where it was', () => {
    const editor = open(READY);
    editor.drag(SQUARE[1], at(904, 100), SQUARE[1]);
    expect(editor.drawing).toMatchObject(READY);
  });

  test('reopens at the gap of a deleted point, dropping only the doors beside it', () => {
    const editor = open({ ...READY, doors: [0, 1, 2, 3].map((edge) => door(edge, 0.25, 0.5)) });
    const before = editor.doorEnds();
    editor.hold(SQUARE[1]);
    expect(editor.drawing).toMatchObject({ points: [SQUARE[2], SQUARE[3], SQUARE[0]], boundary: { closed: false } });
    expect(editor.state.message).toEqual({ kind: 'boundary-opened', doorsDropped: 2 });
    expect(editor.doorEnds()).toEqual(before.slice(2));
    editor.undo();
    expect(editor.doorEnds()).toEqual(before);
  });

  test('stops at 500 points', () => {
    const points = Array.from({ length: 500 }, (_, i) => at(i, 10 + (i % 2)));
    const editor = open({ points });
    editor.tap(at(700, 700));
    expect(editor.state.message).toEqual({ kind: 'refused', refusal: 'too-many-points' });
    expect(editor.drawing.points).toHaveLength(500);
  });

  test('that was detected is replaced unasked only while it is untouched', () => {
    const editor = open();
    editor.apply(acceptBoundary(editor.work, SQUARE));
    expect([editor.drawing.boundary, replacingLosesWork(editor.work)]).toEqual([
      { closed: true, source: 'auto' },
      false,
    ]);
    editor.drag(SQUARE[0], at(60, 60));
    expect(replacingLosesWork(editor.work)).toBe(true);
  });
});

describe('a finished plan', () => {
  test('opens with no tool in hand', () => {
    const { tool } = openEditor({ ...EMPTY, ...READY });
    const editor = open(READY, tool);
    editor.drag(SQUARE[0], at(300, 300));
    editor.tap(at(500, 100));
    expect(editor.drawing.points).toEqual(SQUARE);
  });

  test('can have its boundary cleared, and undo brings the doors back', () => {
    const editor = open({ ...READY, doors: [door(0, 0.25, 0.5)] });
    editor.apply(clearBoundary(editor.work));
    expect(editor.drawing).toMatchObject({ points: [], doors: [], boundary: { closed: false } });
    expect(editor.state).toMatchObject({ message: { doorsDropped: 1 }, framed: null });
    editor.undo();
    expect(editor.drawing).toMatchObject({ ...READY, doors: [door(0, 0.25, 0.5)] });
    expect(editor.state.framed).toEqual(SQUARE);
  });

  test('leads back to an exclusion that was left open', () => {
    const editor = open(READY, 'exclusion');
    editor.tap(at(400, 400), at(600, 400), at(600, 600));
    const back = backToOpenShape(chooseTool(editor.state, 'door'));
    expect(back).toMatchObject({ tool: 'exclusion', message: { refusal: 'unfinished-shape' } });
    editor.tap(at(400, 400));
    expect(backToOpenShape(editor.state)).toBeNull();
  });
});

describe('an exclusion that is still open', () => {
  const CORNERS = [at(400, 400), at(600, 400), at(600, 600)];
  const leftFor = (tool) => {
    const editor = open(READY, 'exclusion');
    editor.tap(...CORNERS);
    editor.state = chooseTool(editor.state, tool);
    editor.tap(at(200, 200));
    return editor;
  };

  test.each(['room', 'scale'])('is not displaced by a %s', (tool) => {
    const { work, state } = leftFor(tool);
    expect([work.sketch.points, state.tool, state.message.refusal]).toEqual([CORNERS, 'exclusion', 'unfinished-shape']);
  });

  test('outlasts a pin', () => {
    const editor = leftFor('pin');
    editor.apply(saveDetail(editor.work, editor.state.question.detail));
    expect([editor.work.sketch.points, editor.drawing.details.length]).toEqual([CORNERS, 1]);
  });
});

describe('exclusions and details', () => {
  const SHAFT = [at(400, 400), at(600, 400), at(600, 600), at(400, 600)];

  test('an exclusion is drawn, reshaped and moved, and undo goes back into its sketch', () => {
    const editor = open(READY, 'exclusion');
    editor.tap(...SHAFT, SHAFT[0]);
    editor.drag(SHAFT[0], at(300, 300));
    editor.drag(at(500, 500), at(550, 500));
    expect(editor.drawing.exclusions[0].points).toEqual([at(350, 300), at(650, 400), at(650, 600), at(450, 600)]);
    editor.state = chooseTool(editor.state, 'door');
    for (let i = 0; i < 3; i++) editor.undo();
    expect([editor.state.tool, editor.work.sketch.points, editor.drawing.exclusions]).toEqual(['exclusion', SHAFT, []]);
  });

  test('a triangle keeps its three corners', () => {
    const editor = open(READY, 'exclusion');
    editor.tap(...SHAFT.slice(0, 3), SHAFT[0]);
    editor.hold(SHAFT[1]);
    expect(editor.state.message).toEqual({ kind: 'refused', refusal: 'too-few-points' });
    expect(editor.drawing.exclusions[0].points).toHaveLength(3);
  });

  test.each([
    ['doors', 'door', (editor) => editor.drag(at(300, 900), at(500, 900)), door(0, 0.1, 0.2)],
    ['exclusions', 'exclusion', (editor) => editor.tap(at(200, 200)), { points: SHAFT, label: '' }],
    [
      'details',
      'pin',
      (editor) => editor.tap(at(200, 200)),
      { kind: 'pin', points: [SHAFT[0]], label: '', category: 'other' },
    ],
  ])('the 201st of the %s is refused', (list, tool, add, item) => {
    const editor = open({ ...READY, [list]: Array.from({ length: 200 }, (_, i) => ({ ...item, id: `${i}` })) }, tool);
    add(editor);
    expect(editor.state.message).toEqual({ kind: 'refused', refusal: `too-many-${list}` });
    expect(editor.drawing[list]).toHaveLength(200);
  });
});

test('the scale takes two distinct points, which snap to corners', () => {
  const editor = open(READY, 'scale');
  editor.tap(at(103, 96), at(104, 97));
  expect(editor.state.message).toEqual({ kind: 'refused', refusal: 'same-point' });
  editor.tap(at(896, 103));
  expect(editor.state.question).toEqual({ about: 'length' });
  editor.apply(setScale(editor.work, 8));
  expect(editor.drawing.scaleMetresPerPx).toBe(0.01);
});

test('no run of touches leaves a drawing that cannot be stored or read, and undo returns to the start', () => {
  const point = fc
    .record({ x: fc.integer({ min: 0, max: 10 }), y: fc.integer({ min: 0, max: 10 }) })
    .map(({ x, y }) => at(x * 100, y * 100));
  const move = fc.record({
    tool: fc.constantFrom('boundary', 'boundary', 'door', 'exclusion', 'room', 'pin'),
    kind: fc.constantFrom('tap', 'drag', 'hold'),
    from: point,
    to: point,
  });
  const storable = projectSchema.pick({ points: true, doors: true, exclusions: true, details: true });
  fc.assert(
    fc.property(fc.array(move, { minLength: 40, maxLength: 80 }), (moves) => {
      const start = { ...EMPTY, ...READY, doors: [door(0, 0.2, 0.3), door(2, 0.5, 0.9)] };
      const editor = open(start);
      for (const { tool, kind, from, to } of moves) {
        if (editor.state.tool !== tool) editor.state = chooseTool(editor.state, tool);
        editor[kind](from, to);
        if (editor.state.question?.about === 'detail')
          editor.apply(saveDetail(editor.work, editor.state.question.detail));
        const { points, boundary, doors, exclusions } = editor.drawing;
        const walls = boundary.closed ? points.length : points.length - 1;
        const polygons = [...(boundary.closed ? [points] : []), ...exclusions.map((each) => each.points)];
        expect(doors.filter(({ edgeIndex, t0, t1 }) => !(t0 < t1 && edgeIndex < walls))).toEqual([]);
        expect(polygons.map(polygonFault).filter(Boolean)).toEqual([]);
        storable.parse(editor.drawing);
      }
      while (editor.state.history.past.length) editor.undo();
      expect(editor.drawing).toEqual(start);
    }),
    { seed: 7, numRuns: 60 },
  );
});
