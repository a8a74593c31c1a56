import type { Box } from './box';

/** Things filed by where they lie on a screen, so that a search looks only at those nearby. */
export type Buckets<Item> = {
  add(item: Item, bounds: Box<'screen'>): void;
  /** Whether any item near the box passes the test, which may see an item more than once. */
  someNear(box: Box<'screen'>, test: (item: Item) => boolean): boolean;
};

const SIDE = 24;

/** Math's functions are calls, which are slow without a JIT, and a crowded scene asks this many thousand times. */
function bucketAt(offset: number, last: number): number {
  const place = offset / SIDE;
  return place < 0 ? 0 : place > last ? last : place | 0;
}

/** What lies beyond `area` is filed at its edge. */
export function bucketsOver<Item>(area: Box<'screen'>): Buckets<Item> {
  const lastColumn = Math.floor(area.width / SIDE);
  const lastRow = Math.floor(area.height / SIDE);
  const buckets = new Array<Item[] | undefined>((lastColumn + 1) * (lastRow + 1));

  /** Whether `visit` accepts the index of any bucket that the box touches. */
  function someIndex({ x, y, width, height }: Box<'screen'>, visit: (index: number) => unknown): boolean {
    const left = bucketAt(x - area.x, lastColumn);
    const right = bucketAt(x + width - area.x, lastColumn);
    const bottom = bucketAt(y + height - area.y, lastRow);
    for (let row = bucketAt(y - area.y, lastRow); row <= bottom; row++) {
      for (let column = left; column <= right; column++) if (visit(row * (lastColumn + 1) + column)) return true;
    }
    return false;
  }

  return {
    add: (item, bounds) => void someIndex(bounds, (index) => void (buckets[index] ??= []).push(item)),
    someNear: (box, test) => someIndex(box, (index) => buckets[index]?.some(test)),
  };
}
