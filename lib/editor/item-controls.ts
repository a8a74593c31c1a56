import { LIMITS } from '@/lib/constants/limits';
import type { Point } from '@/lib/geometry/point';
import { nameOf } from '@/lib/readings/wording';
import { cutText } from '@/lib/text/cut-text';
import { DETAIL_CATEGORIES } from '@/lib/validations/marks';
import { typedLabel, typedOptionalLabel } from '@/lib/validations/typed-values';
import { detailPoint } from '@/lib/vastu/detail';
import { doorMidpoint } from '@/lib/vastu/door';
import { directionAt, padaAt } from '@/lib/vastu/grid';
import type { Detail } from '@/types/project';

import { drawingGrid } from './drawing-grid';
import { freshNumber, putItem, selectedIn, type Item } from './items';
import type { ItemList, Question, ToolButton, ToolContext } from './tool';

// What the hint says of the selected item, and the buttons beside it.

/** In characters. A longer name would push its reading out of the hint. */
const LONGEST_NAME = 20;

/** Null until the boundary is closed. */
export function directionText(context: ToolContext, point: Point): string | null {
  const grid = drawingGrid(context);
  return grid && context.words(`directionShort.${directionAt(grid, point)}`);
}

function placeText(context: ToolContext, item: Item): string | null {
  if ('category' in item) return directionText(context, detailPoint(item));
  const grid = drawingGrid(context);
  if (!grid || 'points' in item) return null;
  const pada = padaAt(grid, doorMidpoint(context.drawing.points, item));
  return `${pada} ${context.words(`devata.${pada}`)}`;
}

/** "Door 1: N4 Bhallata", "Toilet 2: ENE". Undefined while nothing is selected. */
export function selectedText(context: ToolContext): string | undefined {
  const item = context.selected && selectedIn(context, context.selected.list);
  if (!item) return undefined;
  const name = nameOf(item, context.words);
  const shortName = name.length > LONGEST_NAME ? `${cutText(name, LONGEST_NAME - 1)}…` : name;
  return [shortName, placeText(context, item)].filter(Boolean).join(': ');
}

function detailQuestion({ drawing, t, words }: ToolContext, detail: Detail): Question<never> {
  const as = (choice: string): Detail => {
    const category = DETAIL_CATEGORIES.find((each) => each === choice) ?? detail.category;
    return category === detail.category ? detail : { ...detail, category, number: freshNumber(drawing, category) };
  };
  return {
    kind: 'text',
    title: t(`editor.${detail.kind}.name`),
    initial: detail.label,
    choice: {
      label: t('editor.items.category'),
      options: DETAIL_CATEGORIES.map((value) => ({ value, label: words(`category.${value}`) })),
      value: detail.category,
    },
    field: (choice) => ({
      label: t('editor.items.optionalLabel'),
      placeholder: nameOf({ ...as(choice), label: '' }, words),
      maxLength: LIMITS.labelLength,
    }),
    answer: (choice) =>
      typedOptionalLabel.transform((label) => ({ outcome: putItem(drawing, 'details', { ...as(choice), label }) })),
  };
}

function labelQuestion({ drawing, t }: ToolContext, list: ItemList, item: Item): Question<never> {
  return {
    kind: 'text',
    title: t('editor.items.edit'),
    initial: item.label,
    field: () => ({ label: t('editor.items.label'), maxLength: LIMITS.labelLength }),
    answer: () => typedLabel.transform((label) => ({ outcome: putItem(drawing, list, { ...item, label }) })),
  };
}

/** To label the selected item and to delete it; none while nothing is selected. */
export function itemButtons(context: ToolContext): [ToolButton, ToolButton] | [] {
  const { drawing, selected, t, words } = context;
  const item = selected && selectedIn(context, selected.list);
  if (!selected || !item) return [];
  const items: Item[] = drawing[selected.list];
  return [
    {
      icon: 'pencil-outline',
      label: t('editor.items.edit'),
      press: () => ({
        question: 'category' in item ? detailQuestion(context, item) : labelQuestion(context, selected.list, item),
      }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      press: () => ({
        changes: { [selected.list]: items.filter((each) => each !== item) },
        selected: null,
        notice: { kind: 'undoable', text: t('editor.items.deleted', { label: nameOf(item, words) }) },
      }),
    },
  ];
}

export function putDownButton({ t }: ToolContext): ToolButton {
  return { icon: 'check', label: t('editor.done'), press: () => ({ next: 'look' }) };
}
