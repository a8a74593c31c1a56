import { at, door, open, READY } from '@/testing/driven-editor';

/** A door from x = 300 to 330 on the top wall, as short as one is on a phone. */
function withDoor({ selected = false } = {}) {
  const editor = open({ ...READY, doors: [door(0, 0.25, 0.2875)] }, 'door');
  if (selected) editor.tap(at(315, 100));
  return editor;
}
const spans = (editor) => editor.doorEnds().map(([from, , to]) => [from, to]);

test.each([
  [300, 500],
  [500, 300],
])('a door dragged from %d to %d lies on the wall with t0 < t1, and the hint gives its pada', (from, to) => {
  const editor = open(READY, 'door');
  editor.drag(at(from, 112), at(to, 260));
  expect(editor.drawing.doors).toMatchObject([{ edgeIndex: 0, t0: 0.25, t1: 0.5, label: 'Door 1' }]);
  expect(editor.hint).toBe('Door 1: N4 Bhallata');
});

test('the hint follows the project’s method', () => {
  const editor = open(READY, 'door');
  editor.drag(at(190, 100), at(230, 100));
  const byRectangle = editor.hint;
  editor.around.padaMethod = 'equal-angle';
  expect([byRectangle, editor.hint]).toEqual(['Door 1: N2 Naga', 'Door 1: N1 Roga']);
});

test('a door begun at a corner goes on the wall that the drag follows', () => {
  const editor = open(READY, 'door');
  editor.drag(at(890, 102), at(898, 300));
  expect(editor.drawing.doors).toMatchObject([{ edgeIndex: 1, t1: 0.25 }]);
});

test('a door dragged across a wall is refused, and is not squeezed onto it', () => {
  const editor = open(READY, 'door');
  editor.drag(at(905, 500), at(820, 480));
  expect([editor.drawing.doors, editor.hint]).toEqual([[], 'Drag along the green boundary, not across it.']);
});

test.each([-7, 0, 7])('a selected door grabbed %d points off its middle moves whole', (off) => {
  const editor = withDoor({ selected: true });
  editor.drag(at(315 + off, 104), at(415 + off, 104));
  expect(spans(editor)).toEqual([[400, 430]]);
});

test('a door slides to the end of its wall and no further, and stretches past its other end', () => {
  const editor = withDoor();
  editor.drag(at(315, 100), at(990, 400));
  expect(spans(editor)).toEqual([[870, 900]]);
  editor.drag(at(900, 100), at(600, 100));
  expect(spans(editor)).toEqual([[600, 870]]);
});

test.each([false, true])('a door begun 17 points from another is a new one (the other selected: %p)', (selected) => {
  const editor = withDoor({ selected });
  editor.drag(at(347, 100), at(380, 100));
  expect(spans(editor)).toEqual([
    [300, 330],
    [347, 380],
  ]);
});

test('no door is drawn, stretched or slid onto another', () => {
  const editor = withDoor();
  editor.drag(at(400, 100), at(200, 100));
  expect(spans(editor)[1]).toEqual([330, 400]);
  editor.drag(at(400, 100), at(360, 100));
  editor.drag(at(345, 100), at(322, 100));
  expect(spans(editor)[1]).toEqual([330, 360]);
  editor.drag(at(345, 100), at(300, 100));
  expect(spans(editor)[1]).toEqual([270, 300]);
  editor.drag(at(270, 100), at(500, 100));
  expect(spans(editor)).toEqual([
    [300, 330],
    [270, 300],
  ]);
});
