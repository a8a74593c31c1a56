import { insertHandles } from '@/lib/editor/outline';
import { distance } from '@/lib/geometry/point';
import { doorMidpoint, doorSegment } from '@/lib/vastu/door';
import { at, door, open, READY, SQUARE } from '@/testing/driven-editor';

import { boundaryOutline } from './boundary';

describe('a door', () => {
  test.each([
    [300, 500],
    [500, 300],
  ])('dragged from %d to %d lies on the wall with t0 < t1', (from, to) => {
    const editor = open(READY, 'door');
    editor.drag(at(from, 112), at(to, 260));
    expect(editor.drawing.doors).toMatchObject([{ edgeIndex: 0, t0: 0.25, t1: 0.5, label: 'Door 1' }]);
  });

  test('begun at a corner goes on the wall that the drag follows', () => {
    const editor = open(READY, 'door');
    editor.drag(at(890, 102), at(898, 300));
    expect(editor.drawing.doors).toMatchObject([{ edgeIndex: 1, t1: 0.25 }]);
  });

  test('dragged across a wall is refused, and is not squeezed onto it', () => {
    const editor = open(READY, 'door');
    editor.drag(at(905, 500), at(820, 480));
    expect([editor.drawing.doors, editor.state.message.refusal]).toEqual([[], 'door-across-wall']);
  });

  test('slides to the end of its wall and no further, and resizes past its other end', () => {
    const editor = open({ ...READY, doors: [door(0, 0.25, 0.5)] }, 'door');
    editor.drag(at(400, 100), at(990, 400));
    expect(editor.doorEnds()).toEqual([
      [
        [700, 100],
        [900, 100],
      ],
    ]);
    editor.drag(at(900, 100), at(600, 100));
    expect(editor.doorEnds()).toEqual([
      [
        [600, 100],
        [700, 100],
      ],
    ]);
  });

  test('keeps its place and width when its wall is lengthened or split', () => {
    const editor = open({ ...READY, doors: [door(0, 0.125, 0.25), door(0, 0.75, 0.875), door(2, 0.4, 0.6)] });
    const before = editor.doorEnds();
    editor.drag(SQUARE[0], at(10, 100));
    editor.tap(at(500, 100));
    expect(editor.drawing.doors.map(({ edgeIndex }) => edgeIndex)).toEqual([0, 1, 3]);
    expect(editor.doorEnds()).toEqual(before);
  });

  test('never has an insert handle on it', () => {
    const handles = insertHandles(
      boundaryOutline(open({ ...READY, doors: [door(0, 0.4, 0.7), door(1, 0, 1)] }).work),
      1,
    );
    expect(handles.map(({ edgeIndex, t }) => [edgeIndex, t])).toEqual([
      [0, 0.2],
      [2, 0.5],
      [3, 0.5],
    ]);
  });

  test('is projected onto its wall when that turns', () => {
    const editor = open({ ...READY, doors: [door(0, 0.25, 0.5)] });
    editor.drag(SQUARE[1], at(900, 180));
    const [carried] = editor.drawing.doors;
    expect(distance(...doorSegment(editor.drawing.points, carried))).toBeCloseTo(200);
    expect(distance(doorMidpoint(editor.drawing.points, carried), at(400, 100))).toBeCloseTo(
      300 * Math.sin(Math.atan(0.1)),
    );
  });
});
