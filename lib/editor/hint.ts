import type { TFunction } from 'i18next';

import { LIMITS } from '@/lib/constants/limits';
import type { Words } from '@/lib/i18n';
import { doorMidpoint } from '@/lib/vastu/door';
import { padaAt } from '@/lib/vastu/grid';
import { nameOf } from '@/lib/vastu/wording';

import { shownWork, type EditorState } from './editor-state';
import { selectedIn, selectedItem } from './items';
import { shownGrid } from './shown-grid';
import { sketchOf, type Message } from './work';

export type Hint = { text: string; alarming: boolean; advice?: string };

function wordMessage(message: Message, t: TFunction): string {
  if (message.kind === 'refused') return t(`editor.refusal.${message.refusal}`, LIMITS);
  if (message.kind === 'deleted') return t('editor.deleted', { label: message.label });
  const dropped = message.doorsDropped ? ` ${t('editor.doorsDropped', { count: message.doorsDropped })}` : '';
  return t(`editor.${message.kind}`) + dropped;
}

function aboutSelection(state: EditorState, t: TFunction, words: Words): string | undefined {
  const { drawing } = shownWork(state);
  const selection = state.live?.selection ?? state.selection;
  const door = selectedIn(drawing, 'doors', selection);
  const grid = shownGrid(state);
  if (door && grid) {
    const pada = padaAt(grid, doorMidpoint(drawing.points, door));
    return t('editor.hint.doorAt', { label: nameOf(door, words), pada, name: words(`devata.${pada}`) });
  }
  const item = selectedItem(drawing, selection);
  return item && t('editor.hint.selected', { label: nameOf(item, words) });
}

function nextStep(state: EditorState, t: TFunction): string {
  const { tool, detection } = state;
  const work = shownWork(state);
  const { points, boundary, scaleMetresPerPx } = work.drawing;
  const sketched = sketchOf(work, tool).length;
  switch (tool) {
    case 'boundary':
      if (boundary.closed) return t('editor.hint.adjust');
      if (!points.length) return t('editor.hint.firstCorner');
      return t(points.length < 3 ? 'editor.hint.nextCorner' : 'editor.hint.closeBoundary');
    case 'detect':
      if (detection && 'proposal' in detection) return t('editor.hint.proposal');
      return t('editor.hint.detecting', { percent: Math.round((detection?.progress ?? 0) * 100) });
    case 'door':
      return t(boundary.closed ? 'editor.hint.door' : 'editor.hint.needsBoundary');
    case 'scale':
      if (sketched) return t(sketched === 1 ? 'editor.hint.scaleSecond' : 'editor.hint.scaleAdjust');
      return t(scaleMetresPerPx ? 'editor.hint.scaleSet' : 'editor.hint.scale');
    case 'north':
      return t('editor.north.ask');
    case 'facing':
      return t(state.facingWall === null ? 'editor.north.tapWall' : 'editor.north.typeFacing');
    default:
      if (!sketched) return t(`editor.hint.${tool}`);
      return t(sketched < 3 ? 'editor.hint.nextCorner' : 'editor.hint.closeShape');
  }
}

/** The one line that says what has happened, or else what to do next. */
export function hintFor(state: EditorState, t: TFunction, words: Words): Hint {
  const { live } = state;
  if (live?.deleting) return { text: t('editor.hint.releaseToDelete'), alarming: true };
  const message = live ? live.message : state.message;
  if (!message) return { text: aboutSelection(state, t, words) ?? nextStep(state, t), alarming: false };
  const refusal = message.kind === 'refused' ? message.refusal : null;
  const advice = refusal === 'no-boundary-found' ? t('editor.zoomToDetect') : undefined;
  return { text: wordMessage(message, t), alarming: refusal !== null, advice };
}
