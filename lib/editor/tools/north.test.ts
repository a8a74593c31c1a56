import { pointAtAngle } from '@/lib/geometry/angle';
import { at, open, READY } from '@/testing/driven-editor';
import { ring } from '@/testing/sample-plans';

const WAYS_OUT = ['tool', 'analysis', 'back'];
const unset = (tool, rest = {}) => open({ ...READY, northSet: false, ...rest }, tool);

describe('a typed north', () => {
  test.each([...WAYS_OUT, 'background'])('is taken on the way out: %s', (way) => {
    const editor = unset('north');
    editor.type("17°30'");
    expect(editor.leave(way)).toBe(true);
    expect(editor.drawing).toMatchObject({ northDeg: 17.5, northSet: true });
  });

  test.each(WAYS_OUT)('that cannot be read is refused in place: %s', (way) => {
    const editor = unset('north');
    editor.type('17..5');
    expect([editor.leave(way), editor.hint]).toEqual([false, 'Type degrees, such as 17.5.']);
    expect([editor.drawing.northSet, editor.controls.panel.field.value]).toEqual([false, '17..5']);
  });

  test('that cannot be read outlasts the background, and holds no one past a second Back', () => {
    const editor = unset('north');
    editor.type('x');
    editor.leave('background');
    expect([editor.controls.panel.field.value, editor.leave('back'), editor.leave('back')]).toEqual(['x', false, true]);
  });

  test('is what Undo takes back first', () => {
    const editor = unset('north');
    editor.apply(editor.controls.panel.turnDial(17));
    editor.type('25');
    editor.undo();
    expect([editor.drawing.northDeg, editor.controls.panel.field.value]).toEqual([17, '17']);
  });
});

test('looking at the control sets nothing, and "I don’t know yet" unsets north and says how to find it', () => {
  const editor = unset('north');
  editor.choose('north');
  expect(editor.drawing.northSet).toBe(false);
  editor.press('North is up');
  editor.choose('north');
  editor.press('I don’t know yet');
  expect([editor.drawing.northSet, editor.state.tool]).toEqual([false, 'look']);
  expect(editor.hint).toMatch(/compass at the main door/);
});

describe('a wall’s bearing', () => {
  function typed(text) {
    const editor = unset('facing');
    editor.tap(at(500, 110));
    editor.type(text);
    return editor;
  }

  test('sets north once it is confirmed, and is remembered until north is set another way', () => {
    const editor = typed('73° E');
    editor.press('Set north');
    expect(editor.drawing).toMatchObject({ northDeg: 287, northSet: true, northFacingDeg: 73 });
    editor.press('Done');
    expect(editor.drawing.northFacingDeg).toBe(73);
    editor.choose('north');
    editor.apply(editor.controls.panel.turnDial(280));
    expect(editor.drawing.northFacingDeg).toBeNull();
  });

  test.each([...WAYS_OUT, 'background'])('does not count on the way out: %s', (way) => {
    const editor = typed('9');
    expect([editor.leave(way), editor.drawing.northSet]).toEqual([way === 'background', false]);
  });
});

describe('the printed arrow', () => {
  const TAIL = at(500, 500);
  function tapped(angle, length, rest?) {
    const editor = unset('arrow', rest);
    editor.tap(TAIL, pointAtAngle(TAIL, angle, length));
    return editor;
  }

  test('gives north from its tail to its tip, and follows a dragged end', () => {
    const editor = tapped(140, 200);
    editor.drag(pointAtAngle(TAIL, 140, 200), pointAtAngle(TAIL, 152, 200));
    expect([editor.hint, editor.leave('analysis')]).toEqual([expect.stringContaining('152.0°'), false]);
    editor.press('Set north');
    expect(editor.drawing).toMatchObject({ northDeg: 152, northSet: true });
  });

  test.each([
    [90.8, READY.points, ['Keep 90.8°', 'Use 90.0°']],
    [91.2, READY.points, ['Set north']],
    [126, ring(300, 100, 700, 400, 400, 800, 0, 500), ['Keep 126.0°', 'Use 126.9°']],
  ])('at %p° is offered as square only within 1° of the walls', (angle, points, labels) => {
    expect(tapped(angle, 300, { points }).buttons.map(({ label }) => label)).toEqual(['Cancel', ...labels]);
  });

  test('that is small on screen must be zoomed to, and tapped again', () => {
    const editor = tapped(152, 30);
    expect([editor.hint, editor.buttons.at(-1).label]).toEqual([expect.stringContaining('zoom in'), 'Zoom in']);
    editor.press('Zoom in');
    expect(editor.state.framing.box.height).toBeLessThan(50);
    editor.around.zoom = 2;
    editor.tap(TAIL, pointAtAngle(TAIL, 152, 30));
    editor.press('Zoom in');
    editor.around.zoom = 7;
    editor.tap(TAIL, pointAtAngle(TAIL, 152, 30));
    editor.press('Set north');
    expect(editor.drawing.northDeg).toBe(152);
  });
});
