import * as fc from 'fast-check';

import { planOnLine } from '@/scripts/support/plan-line';
import { at, door, open, READY, SQUARE } from '@/testing/driven-editor';
import { STORED_PROJECT } from '@/testing/stored-project';

import { projectSchema } from './project';

const isSound = (marks) => projectSchema.safeParse({ ...STORED_PROJECT, ...marks }).success;
const detail = (kind, points) => ({ id: 'a', kind, points, label: '', category: 'other', number: 1 });
const LINE = [at(0, 0), at(5, 5), at(9, 9)];

it.each([
  ['a door on edge 9 of 6', { doors: [door(9, 0.1, 0.2)] }],
  ['a door that ends before it starts', { doors: [door(0, 0.6, 0.2)] }],
  ['a pin with no point', { details: [detail('pin', [])] }],
  ['a room on one line', { details: [detail('room', LINE)] }],
  ['an exclusion of two points', { exclusions: [{ id: 'a', label: '', points: LINE.slice(1) }] }],
  ['a closed boundary with no points', { points: [], doors: [] }],
  ['a point far off any page', { points: [...SQUARE, at(-1e300, 500)] }],
  ['an id that is a path', { id: '../other' }],
])('refuses %s', (_, marks) => expect(isSound(marks)).toBe(false));

it.each([
  [
    'a door on the absent edge of an open boundary',
    { boundary: { closed: false, source: 'manual' }, doors: [door(5, 0, 1)] },
  ],
  ['a door with no width left', { doors: [door(0, 0.5, 0.5)] }],
  ['open shapes of any points', { openShapes: { exclusion: [at(1, 1), at(1, 1)], room: LINE } }],
])('passes %s', (_, marks) => expect(isSound(marks)).toBe(true));

it('passes whatever fingers make of a boundary with doors', () => {
  const spot = fc.record({ x: fc.constantFrom(100, 101, 500, 900, 2000), y: fc.constantFrom(100, 500, 899, 900, -50) });
  const stroke = fc.tuple(fc.constantFrom('tap', 'hold', 'drag', 'drag'), spot, spot);
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 12, maxLength: 30 }), (strokes) => {
      const editor = open({ ...READY, doors: [0, 1, 2, 3].map((edge) => door(edge, 0.1, 0.3)) });
      for (const [kind, from, to] of strokes) {
        editor[kind](from, to);
        expect(isSound(editor.drawing)).toBe(true);
      }
    }),
    { seed: 11, numRuns: 100 },
  );
});

describe('a line for the analyse script', () => {
  const line = (changes) =>
    JSON.stringify({ northDeg: 0, points: SQUARE, doors: [], exclusions: [], details: [], ...changes });

  it('uses the rectangle unless it names the other method', () => {
    expect(planOnLine(line({})).padaMethod).toBe('rectangle');
    expect(planOnLine(line({ padaMethod: 'equal-angle' })).padaMethod).toBe('equal-angle');
  });

  it.each([
    [{ doors: [door(0, 'N/A', 0.5)] }, /^doors\[0\]\.t0: .*number/],
    [{ doors: [door(4, 0.1, 0.5)] }, /^doors\[0\]\.edgeIndex: The boundary has no such edge/],
    [{ points: [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]] }, /^points: A boundary cannot cross itself/],
    [{ padaMethod: 'chakra' }, /^padaMethod: .*equal-angle/],
  ])('is refused by the name of its bad field: %j', (changes, message) => {
    expect(() => planOnLine(line(changes))).toThrow(message);
  });
});
