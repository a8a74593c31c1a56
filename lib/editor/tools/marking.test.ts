import { at, door, open, READY, SQUARE } from '@/testing/driven-editor';
import { detailOf, exclusionOf, rectangle, ring } from '@/testing/sample-plans';

const SHAFT = rectangle(400, 400, 200, 200);
const BEDROOM = detailOf('bedroom', rectangle(100, 100, 300, 300));

describe('a room', () => {
  test('takes a drag and its category, which are one step, and the hint gives its direction', () => {
    const editor = open(READY, 'room');
    editor.drag(at(700, 100), at(900, 300));
    expect(editor.hint).toBe('This is in NE. What is it?');
    editor.press('Toilet');
    expect(editor.drawing).toMatchObject({
      details: [{ kind: 'room', category: 'toilet', label: '', points: rectangle(700, 100, 200, 200) }],
      openShapes: { room: [] },
    });
    expect([editor.hint, editor.state.history.past.length]).toEqual(['Toilet 1: NE', 1]);
  });

  test('is dragged square with the walls of a tilted plan', () => {
    const editor = open({ ...READY, points: ring(300, 100, 700, 400, 400, 800, 0, 500) }, 'room');
    editor.drag(at(300, 200), at(350, 300));
    expect(editor.drawing.openShapes.room).toEqual(ring(300, 200, 380, 260, 350, 300, 270, 240));
  });

  test('can be begun inside another, or on the corner of the last one, and is numbered in its category', () => {
    const editor = open({ ...READY, details: [BEDROOM] }, 'room');
    const [toilet, next] = [rectangle(250, 250, 140, 140), rectangle(390, 250, 100, 100)];
    for (const corners of [toilet, next]) {
      editor.tap(...corners, corners[0]);
      editor.press('Toilet');
    }
    expect(editor.drawing.details).toMatchObject([BEDROOM, { points: toilet, number: 1 }, { points: next, number: 2 }]);
  });

  test('that was tapped with Room in hand is offered for editing', () => {
    const editor = open({ ...READY, details: [BEDROOM] }, 'room');
    editor.tap(at(200, 200));
    editor.press('Edit Bedroom 1');
    expect([editor.hint, editor.drawing.openShapes.room]).toEqual(['Bedroom 1: NW', []]);
  });

  test('that is dragged and then adjusted is still one step', () => {
    const editor = open(READY, 'room');
    editor.drag(at(200, 200), at(400, 400));
    editor.drag(at(400, 400), at(450, 450));
    editor.press('Kitchen');
    expect(editor.state.history.past).toHaveLength(1);
  });

  test('takes a corner, and no rectangle, from a tap that rolls', () => {
    const editor = open(READY, 'room');
    editor.tap(at(200, 200));
    editor.touch([at(400, 200), at(408, 208)], 120);
    expect(editor.drawing.openShapes.room).toEqual(ring(200, 200, 400, 200));
  });

  test('is not made by a drag along one line', () => {
    const editor = open(READY, 'room');
    editor.drag(at(200, 200), at(500, 203));
    expect([editor.drawing.openShapes.room, editor.state.notice.kind]).toEqual([[], 'refusal']);
  });
});

test.each(['room', 'pin'])('a %s with no category yet keeps the Editor until it has one or is discarded', (tool) => {
  const editor = open(READY, tool);
  editor.touch(tool === 'pin' ? [at(500, 200)] : [at(450, 150), at(550, 250)], 300);
  expect([editor.hint, editor.leave('analysis')]).toEqual(['This is in N. What is it?', false]);
  editor.press('Discard');
  expect([editor.drawing.details, editor.leave('analysis')]).toEqual([[], true]);
});

describe('with no tool in hand', () => {
  const items = {
    details: [BEDROOM, detailOf('toilet', rectangle(250, 250, 140, 140)), detailOf('water', [at(150, 300)])],
    exclusions: [exclusionOf(SHAFT)],
    doors: [door(0, 0.1, 0.2)],
  };

  test('a finished plan opens so, and a swipe changes nothing', () => {
    const editor = open({ ...READY, ...items });
    editor.drag(SQUARE[0], at(300, 300));
    editor.drag(at(500, 500), at(700, 700));
    expect([editor.state.tool, editor.state.history.past]).toEqual(['look', []]);
  });

  test('a tap selects any item, the smallest first, whichever is selected', () => {
    const editor = open({ ...READY, ...items });
    const hints = ring(200, 200, 320, 320, 155, 305, 500, 500, 220, 105).map((point) => {
      editor.tap(point);
      return editor.hint;
    });
    expect(hints).toEqual(['Bedroom 1: NW', 'Toilet 1: NW', 'Water 1: WNW', 'Shaft', 'Door: N2 Naga']);
  });

  test('a tap on a room inside the selected one selects it, though a + is near', () => {
    const editor = open({ ...READY, ...items });
    editor.tap(at(200, 200), at(385, 255));
    expect([editor.hint, editor.state.history.past]).toEqual(['Toilet 1: NW', []]);
  });

  test('the selected item is reshaped, moved and deleted', () => {
    const editor = open({ ...READY, ...items });
    editor.tap(at(500, 500));
    editor.drag(SHAFT[0], at(300, 300));
    editor.drag(at(500, 500), at(550, 500));
    expect(editor.drawing.exclusions[0].points).toEqual(ring(350, 300, 650, 400, 650, 600, 450, 600));
    editor.hold(at(350, 300));
    editor.hold(at(650, 400));
    expect([editor.hint, editor.drawing.exclusions[0].points.length]).toEqual(['A shape needs at least 3 points.', 3]);
    editor.press('Delete');
    expect([editor.hint, editor.drawing.exclusions]).toEqual(['Shaft deleted.', []]);
  });

  test('a detail that changes category takes a number that is free there', () => {
    const editor = open({ ...READY, ...items });
    editor.tap(at(200, 200));
    editor.press('Edit label');
    editor.answer('', 'toilet');
    expect(editor.hint).toBe('Toilet 2: NW');
  });
});

describe('an open exclusion', () => {
  const CORNERS = SHAFT.slice(0, 3);
  function begun() {
    const editor = open(READY, 'exclusion');
    editor.tap(...CORNERS);
    return editor;
  }

  test('is part of the drawing, outlasts other tools and Back, and is in hand when the plan opens again', () => {
    const editor = begun();
    editor.choose('room');
    editor.drag(at(200, 200), at(300, 300));
    editor.press('Kitchen');
    expect(editor.leave('back')).toBe(true);
    const again = open(editor.drawing);
    again.tap(SHAFT[3], SHAFT[0]);
    expect(again.drawing).toMatchObject({ exclusions: [{ points: SHAFT }], openShapes: { exclusion: [] } });
  });

  test('is not left out of Analysis unseen', () => {
    const editor = begun();
    editor.choose('door');
    expect([editor.leave('analysis'), editor.state.tool]).toEqual([false, 'exclusion']);
    editor.tap(SHAFT[0]);
    expect(editor.leave('analysis')).toBe(true);
  });

  test('comes back into hand with Undo', () => {
    const editor = begun();
    editor.tap(SHAFT[0]);
    editor.choose('door');
    editor.undo();
    expect([editor.state.tool, editor.drawing.openShapes.exclusion]).toEqual(['exclusion', CORNERS]);
  });
});

test.each([
  ['doors', 'door', [at(300, 900), at(500, 900)], door(0, 0.1, 0.2)],
  ['exclusions', 'exclusion', [at(200, 200)], exclusionOf(SHAFT)],
  ['exclusions', 'exclusion', [at(200, 200), at(300, 300)], exclusionOf(SHAFT)],
  ['details', 'pin', [at(200, 200)], detailOf('other', [SHAFT[0]])],
  ['details', 'room', [at(200, 200), at(300, 300)], detailOf('other', [SHAFT[0]])],
])('the 201st of the %s is refused', (list, tool, path, item) => {
  const editor = open({ ...READY, [list]: Array.from({ length: 200 }, (_, i) => ({ ...item, id: `${i}` })) }, tool);
  editor.touch(path, 300);
  expect([editor.hint, editor.state.history.past]).toEqual([`A plan can have at most 200 ${list}.`, []]);
});
