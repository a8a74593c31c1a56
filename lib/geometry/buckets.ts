import type { Box } from './box';
import { clamp } from './scalar';

/** Things filed by where they lie on a screen, so that a search looks only at those nearby. */
export type Buckets<Item> = {
  add(item: Item, bounds: Box<'screen'>): void;
  /** Whether any item near the box passes the test, which may see an item more than once. */
  someNear(box: Box<'screen'>, test: (item: Item) => boolean): boolean;
};

const SIDE = 24;

/** What lies beyond `area` is filed at its edge. */
export function bucketsOver<Item>(area: Box<'screen'>): Buckets<Item> {
  const lastColumn = Math.floor(area.width / SIDE);
  const lastRow = Math.floor(area.height / SIDE);
  const buckets = new Array<Item[] | undefined>((lastColumn + 1) * (lastRow + 1));

  const columnAt = (x: number): number => clamp(Math.floor((x - area.x) / SIDE), 0, lastColumn);
  const rowAt = (y: number): number => clamp(Math.floor((y - area.y) / SIDE), 0, lastRow);

  /** Whether `visit` accepts any of the buckets that the box touches. */
  function someBucket({ x, y, width, height }: Box<'screen'>, visit: (bucket: Item[]) => unknown): boolean {
    const left = columnAt(x);
    const right = columnAt(x + width);
    for (let row = rowAt(y), bottom = rowAt(y + height); row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        if (visit((buckets[row * (lastColumn + 1) + column] ??= []))) return true;
      }
    }
    return false;
  }

  return {
    add: (item, bounds) => void someBucket(bounds, (bucket) => void bucket.push(item)),
    someNear: (box, test) => someBucket(box, (bucket) => bucket.some(test)),
  };
}
