import { drawPlan, rectangle } from '@/e2e/support/fixtures';
import { planPixelsOf } from '@/scripts/support/plan-pixels';
import { at, door, open, READY, SQUARE } from '@/testing/driven-editor';
import { ring } from '@/testing/sample-plans';

const ready = (rest = {}) => open({ ...READY, ...rest }, 'boundary');

describe('closing', () => {
  test('a tap on the first point closes, and then asks for north only if it is unset', () => {
    for (const northSet of [false, true]) {
      const editor = open({ northSet });
      editor.tap(...SQUARE, at(110, 108));
      expect(editor.drawing).toMatchObject(READY);
      expect(editor.state.tool).toBe(northSet ? 'boundary' : 'north');
    }
  });

  test.each([150, 350, 700])('a tap of %d ms that wobbles by 4 points closes, and moves nothing', (ms) => {
    const editor = open();
    editor.tap(...SQUARE);
    editor.touch([at(101, 100), at(104, 103)], ms);
    expect(editor.drawing).toMatchObject(READY);
  });

  test.each([
    ['a narrow shaft', ring(100, 100, 180, 100, 180, 112, 100, 112)],
    ['a narrow shaft, roughly tapped', ring(100, 100, 180, 102, 181, 116, 102, 114)],
    ['a tilted shaft', ring(100, 100, 180, 160, 171, 172, 91, 112)],
    ['a small jog', ring(100, 100, 400, 100, 400, 400, 85, 400, 85, 115, 100, 115)],
    ['a chamfer', ring(100, 100, 400, 100, 400, 400, 88, 400, 88, 112)],
  ])('the last corners of %s are added, though they are near the first', (_, corners) => {
    const editor = open();
    editor.tap(...corners);
    expect(editor.drawing).toMatchObject({ points: corners, boundary: { closed: false } });
    editor.tap(at(101, 99));
    expect(editor.drawing).toMatchObject({ points: corners, boundary: { closed: true } });
  });

  test.each([
    ['The outline cannot cross itself.', [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]]],
    ['These points would enclose no area.', ring(100, 100, 300, 100, 800, 100)],
    ['A shape needs at least 3 points.', SQUARE.slice(0, 2)],
  ])('is refused: %s', (refusal, points) => {
    const editor = open();
    editor.tap(...points, points[0]);
    expect(editor.hint).toBe(refusal);
    expect(editor.drawing).toMatchObject({ points, boundary: { closed: false } });
  });
});

describe('corners', () => {
  test('none comes of a double tap or from far off the page', () => {
    const editor = open();
    editor.tap(at(100, 100), at(500, 100), at(503, 102), at(1200, 500), at(1010, 500));
    expect(editor.drawing.points).toEqual(ring(100, 100, 500, 100, 1000, 500));
  });

  test('one moves by as much as the finger moved, as one step', () => {
    const editor = ready();
    editor.drag(at(910, 110), at(930, 120), at(960, 130));
    expect(editor.drawing.points[1]).toEqual(at(950, 120));
    editor.undo();
    expect(editor.drawing.points).toEqual(SQUARE);
    editor.redo();
    expect(editor.drawing.points[1]).toEqual(at(950, 120));
  });

  test('one clicks square with each neighbour, on a tilted plan too, and can be pulled off', () => {
    const editor = ready({ points: ring(300, 100, 720, 380, 400, 800, 0, 500) });
    editor.drag(at(720, 380), at(702, 398));
    expect(editor.drawing.points[1]).toEqual(at(700, 400));
    editor.drag(at(700, 400), at(708, 406));
    expect(editor.drawing.points[1]).toEqual(at(708, 406));
  });

  test('a drop that crosses the boundary is refused', () => {
    const editor = ready();
    editor.drag(SQUARE[1], at(50, 500));
    expect([editor.hint, editor.state.history.past]).toEqual(['The outline cannot cross itself.', []]);
  });

  test('one that was held and then nudged stays, even back where it was', () => {
    const editor = ready();
    editor.drag(SQUARE[1], at(904, 100), SQUARE[1]);
    expect(editor.drawing).toMatchObject(READY);
  });

  test('deleting one reopens the boundary there, and drops only the doors beside it', () => {
    const editor = ready({ doors: [0, 1, 2, 3].map((edge) => door(edge, 0.25, 0.5)) });
    const before = editor.doorEnds();
    editor.hold(SQUARE[1]);
    expect(editor.drawing).toMatchObject({ points: [SQUARE[2], SQUARE[3], SQUARE[0]], boundary: { closed: false } });
    expect(editor.hint).toBe('Point deleted. 2 doors were dropped with their walls.');
    expect(editor.doorEnds()).toEqual(before.slice(2));
    editor.undo();
    expect(editor.doorEnds()).toEqual(before);
  });

  test('they stop at 500', () => {
    const editor = open({ points: Array.from({ length: 500 }, (_, i) => at(i, 10 + (i % 2))) });
    editor.tap(at(700, 700));
    expect([editor.hint, editor.drawing.points.length]).toEqual(['A shape can have at most 500 points.', 500]);
  });
});

test('clearing asks first and shows the whole page, and Undo brings the doors back', () => {
  const editor = ready({ doors: [door(0, 0.25, 0.5)] });
  editor.press('Clear boundary');
  expect(editor.drawing).toMatchObject(READY);
  editor.answer();
  expect(editor.drawing).toMatchObject({ points: [], doors: [], boundary: { closed: false } });
  expect([editor.hint, editor.state.framing.subject]).toEqual([expect.stringContaining('1 door was dropped'), 'page']);
  editor.undo();
  expect(editor.drawing).toMatchObject({ ...READY, doors: [door(0, 0.25, 0.5)] });
});

describe('settling', () => {
  const ROUGH = ring(124, 115, 876, 125, 886, 884, 115, 876);
  const OUTER_FACE = rectangle(120, 120, 880, 880).map(({ x, y }) => ({
    x: expect.closeTo(x, -0.5),
    y: expect.closeTo(y, -0.5),
  }));
  const plan = async () => planPixelsOf(await drawPlan({ width: 1000, height: 1000 }).png().toBuffer());

  test('follows the closing, under another tool too, and one Undo gives the points as tapped', async () => {
    const editor = open({ northSet: false });
    editor.tap(...ROUGH, ROUGH[0]);
    expect(editor.drawing).toMatchObject({ points: ROUGH, boundary: { closed: true } });
    await editor.work(await plan());
    expect([editor.drawing.points, editor.state.tool]).toEqual([OUTER_FACE, 'north']);
    expect(editor.hint).toMatch(/moved onto the drawn.*Which way is north/);
    editor.undo();
    expect(editor.drawing).toMatchObject({ points: ROUGH, boundary: { closed: true } });
  });

  test('leaves a point that was placed under the magnifier', async () => {
    const editor = open();
    editor.tap(at(160, 160), ...ROUGH.slice(1));
    editor.drag(at(160, 160), at(128, 113));
    editor.tap(at(128, 113));
    await editor.work(await plan());
    expect([editor.drawing.points[0], editor.drawing.points[2]]).toEqual([at(128, 113), OUTER_FACE[2]]);
  });

  test('is dropped if the boundary has been changed meanwhile', async () => {
    const editor = open();
    editor.tap(...ROUGH, ROUGH[0]);
    editor.drag(ROUGH[2], at(800, 800));
    await editor.work(await plan());
    expect(editor.drawing.points).toEqual([ROUGH[0], ROUGH[1], at(800, 800), ROUGH[3]]);
  });

  test('never refits a stored boundary that is opened and closed again', () => {
    const editor = ready({ points: [...ROUGH, at(119, 500)] });
    editor.hold(at(119, 500));
    editor.tap(ROUGH[0]);
    expect([editor.drawing.boundary.closed, editor.state.running]).toEqual([true, null]);
  });
});
