import { asImageAngle } from '@/lib/geometry/angle';
import { centreOf } from '@/lib/geometry/box';
import { captionOf } from '@/lib/text/caption';

import { emptyLayout } from './label-layout';
import { placeWithLeader } from './leaders';

const TARGET = { x: 150, y: 150 };

function placedAt(leading) {
  const layout = emptyLayout({ width: 300, height: 300 }, []);
  const tag = { key: 'door', colour: 'black', background: 'white', caption: captionOf(['Door 1']) };
  placeWithLeader(layout, tag, TARGET, { colour: 'black', walls: layout.lines, ...leading });
  return layout.labels.map(({ box }) => centreOf(box));
}

const towards = [0, 180].map(asImageAngle);

test('a label goes the first way that it is offered, unless only a later way has a preferred place', () => {
  expect(placedAt({ towards })[0].y).toBeLessThan(TARGET.y);
  expect(placedAt({ towards, prefers: (box) => box.y > 180 })[0].y).toBeGreaterThan(180);
});

test('with no preferred place it takes the nearest, and with none that suits it is left out', () => {
  expect(placedAt({ towards, prefers: () => false })).toEqual(placedAt({ towards }));
  expect(placedAt({ towards, suits: () => false })).toEqual([]);
});
