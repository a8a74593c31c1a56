import { correctProposal, proposeBoundary } from '@/lib/detect/proposal';
import { at, door, open, READY, SQUARE } from '@/testing/driven-editor';
import { rectangle } from '@/testing/sample-plans';

jest.mock('@/lib/detect/proposal');

const SMALLER = rectangle(100, 100, 800, 500);

async function proposing(outline, drawing = {}) {
  jest.mocked(proposeBoundary).mockResolvedValue({ outline } as any);
  const editor = open(drawing, 'detect');
  await editor.work();
  return editor;
}

async function correct(editor, outline, change = 'left-out') {
  jest.mocked(correctProposal).mockResolvedValue(outline && ({ proposal: { outline }, change } as any));
  editor.tap(at(500, 800));
  await editor.work();
}

test('a proposal is framed, and accepted unasked over an empty or an untouched detected boundary', async () => {
  for (const drawing of [{}, { ...READY, boundary: { closed: true, source: 'auto' } }]) {
    const editor = await proposing(SMALLER, drawing);
    expect(editor.state.framing.box).toEqual({ x: 100, y: 100, width: 800, height: 500 });
    editor.press('Accept');
    expect(editor.drawing).toMatchObject({ points: SMALLER, boundary: { closed: true, source: 'auto' } });
  }
});

test('replacing a boundary asks first, keeps the doors that the outline runs under, and counts the rest', async () => {
  const outline = rectangle(108, 94, 790, 500).reverse();
  const editor = await proposing(outline, { ...READY, doors: [door(0, 0.25, 0.5), door(2, 0.25, 0.5)] });
  editor.press('Accept');
  expect(editor.state.question).toMatchObject({ message: expect.stringContaining('1 door will be removed') });
  editor.answer();
  expect(editor.doorEnds()).toEqual([[500, 94, 300, 94]]);
});

test('a tap corrects it without moving the view, and Undo takes that back', async () => {
  const editor = await proposing(SQUARE);
  const { framing } = editor.state;
  await correct(editor, SMALLER);
  expect([editor.hint, editor.state.framing]).toEqual([expect.stringMatching(/^Left out/), framing]);
  await correct(editor, null);
  expect(editor.hint).toBe('Nothing to take in or leave out there.');
  editor.undo();
  editor.press('Accept');
  expect(editor.drawing.points).toEqual(SQUARE);
});

test('where nothing was found, a tap looks again', async () => {
  const editor = await proposing(null);
  expect(editor.hint).toBe('No boundary found — mark points manually');
  await correct(editor, SMALLER, 'other-drawing');
  expect(editor.state.framing.box.height).toBe(500);
});

test('a result that comes after Cancel is dropped', async () => {
  const editor = open({}, 'detect');
  editor.press('Cancel');
  const { state } = editor;
  await editor.work();
  expect(editor.state).toBe(state);
});

test('a proposal is not passed over for Analysis, nor its corrections for anything', async () => {
  const editor = await proposing(SQUARE, READY);
  expect([editor.leave('analysis'), editor.hint]).toEqual([false, 'Accept this outline, or discard it.']);
  expect(editor.leave('tool')).toBe(true);
  await correct(editor, SMALLER);
  expect(editor.leave('tool')).toBe(false);
});

test('Undo gives up a proposal, and nothing that lies hidden beneath it', async () => {
  const editor = open(READY, 'door');
  editor.drag(at(300, 100), at(400, 100));
  editor.choose('detect');
  await editor.work();
  editor.undo();
  expect([editor.state.tool, editor.drawing.doors.length]).toEqual(['door', 1]);
});
