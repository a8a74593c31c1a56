import { at, open, READY } from '@/testing/driven-editor';

function typed(text, unit?) {
  const editor = open(READY, 'scale');
  editor.tap(at(103, 96), at(896, 103));
  editor.answer(text, unit);
  return editor;
}
const metresAcross = ({ drawing }) => drawing.scaleMetresPerPx * 800;

test('the two ends must differ', () => {
  const editor = open(READY, 'scale');
  editor.tap(at(103, 96), at(104, 97));
  expect([editor.state.notice.kind, editor.state.question]).toEqual(['refusal', null]);
});

test('ends snap to corners, a bare number is in the unit chosen, and the hint gives the floor’s area', () => {
  const editor = typed('8', 'metres');
  expect([editor.drawing.scaleMetresPerPx, editor.hint]).toEqual([0.01, 'The scale is set: the floor is 689 sq ft.']);
});

test.each([
  ['9140', 9.14, `30'0" (9.14 m)`],
  ['914', 9.14, `30'0" (9.14 m)`],
  ['12.6"', 3.81, `12'6" (3.81 m)`],
  ['30"', 9.144, `30'0" (9.14 m)`],
  ['9140 m', 9.14, `30'0" (9.14 m)`],
])('%p is doubted, and its likely reading offered', (text, metres, offered) => {
  const editor = typed(text);
  expect(editor.hint).toContain(`Did you mean ${offered}?`);
  expect([editor.leave('analysis'), editor.drawing.scaleMetresPerPx]).toEqual([false, null]);
  editor.press('Yes, use that');
  expect(metresAcross(editor)).toBeCloseTo(metres);
});

test('a farm may keep its length', () => {
  const editor = typed('300 m');
  editor.press('Keep mine');
  expect(metresAcross(editor)).toBeCloseTo(300);
});
