import type { Point } from '@/lib/geometry/point';
import { DETAIL_CATEGORIES } from '@/lib/validations/marks';
import type { Detail } from '@/types/project';

import { directionText, itemButtons, putDownButton } from './item-controls';
import { freshNumber, putItem } from './items';
import type { Controls, Hint, Outcome, ToolButton, ToolContext } from './tool';

// What pins and rooms share. A detail exists once its category is chosen; its label can come later.

export function categoryHint(context: ToolContext, middle: Point): Hint {
  const direction = directionText(context, middle);
  return { text: direction ? context.t('editor.items.whatIsIn', { direction }) : context.t('editor.items.whatIsIt') };
}

/** `cleared` is what it takes to be rid of the placed shape, whether it is saved or discarded. */
export function categoryControls<State>(
  { drawing, t, words, newId }: ToolContext,
  placed: Pick<Detail, 'kind' | 'points'>,
  cleared: Outcome<State>,
): Controls<State> {
  const buttons = DETAIL_CATEGORIES.map((category): ToolButton<State> => ({
    label: words(`category.${category}`),
    press() {
      const detail = { ...placed, id: newId(), label: '', category, number: freshNumber(drawing, category) };
      const { changes, selected } = putItem(drawing, 'details', detail);
      return { ...cleared, selected, changes: { ...cleared.changes, ...changes } };
    },
  }));
  const discard: ToolButton<State> = {
    icon: 'close',
    label: t('editor.discard'),
    press: () => ({ ...cleared, completesStep: false }),
  };
  return { panel: { rows: [buttons.slice(0, 3), [...buttons.slice(3), discard]] } };
}

/** While nothing is being placed. */
export function detailControls(context: ToolContext, kind: Detail['kind']): Controls<never> {
  const { t } = context;
  return {
    choice: {
      label: t('editor.items.detail'),
      options: (['pin', 'room'] as const).map((value) => ({ value, label: t(`editor.${value}.name`) })),
      value: kind,
      choose: (value) => ({ next: value === 'pin' ? 'pin' : 'room' }),
    },
    buttons: [...itemButtons(context).slice(0, 1), putDownButton(context)],
  };
}
