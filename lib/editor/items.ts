import { LIMITS } from '@/lib/constants/limits';
import { STOCK_LABEL } from '@/lib/readings/wording';
import type { Drawing } from '@/types/project';

import { redraw, refuse, type ItemList, type Outcome, type Selection, type Work } from './work';

export type Item<List extends ItemList = ItemList> = Drawing[List][number];

export function selectedIn<List extends ItemList>(
  drawing: Drawing,
  list: List,
  selection: Selection | null,
): Item<List> | undefined {
  const items: Item<List>[] = drawing[list];
  return selection?.list === list ? items.find(({ id }) => id === selection.id) : undefined;
}

export function selectedItem(drawing: Drawing, selection: Selection | null): Item | undefined {
  return selection ? selectedIn(drawing, selection.list, selection) : undefined;
}

export function refuseIfFull({ drawing }: Work, list: ItemList): Outcome | null {
  return drawing[list].length >= LIMITS.items ? refuse(`too-many-${list}`) : null;
}

/** Replaces the item with the same id, or adds this one. */
export function withItem<List extends ItemList>(work: Work, list: List, item: Item<List>): Work {
  const items: Item<List>[] = work.drawing[list];
  const known = items.some(({ id }) => id === item.id);
  return redraw(work, { [list]: known ? items.map((each) => (each.id === item.id ? item : each)) : [...items, item] });
}

export function putItem<List extends ItemList>(work: Work, list: List, item: Item<List>): Outcome {
  return { work: withItem(work, list, item), selection: { list, id: item.id } };
}

/** `label` is how the message names it. */
export function deleteItem(work: Work, { list, id }: Selection, label: string): Outcome {
  const items: Item[] = work.drawing[list];
  return {
    work: redraw(work, { [list]: items.filter((item) => item.id !== id) }),
    selection: null,
    message: { kind: 'deleted', label },
  };
}

/** "Door 3", or the next number that no other has. */
export function freshLabel({ drawing }: Work, kind: keyof typeof STOCK_LABEL): string {
  const labels = drawing[`${kind}s`].map(({ label }) => label);
  let n = labels.length + 1;
  while (labels.includes(`${STOCK_LABEL[kind]} ${n}`)) n++;
  return `${STOCK_LABEL[kind]} ${n}`;
}
