import type { TFunction } from 'i18next';

import { LIMITS } from '@/lib/constants/limits';
import type { Words } from '@/lib/i18n';
import { areaText } from '@/lib/readings/zone-reading';
import { doorMidpoint } from '@/lib/vastu/door';
import { padaAt } from '@/lib/vastu/grid';
import { nameOf } from '@/lib/readings/wording';
import type { LengthUnit } from '@/types/project';

import { shownWork, type EditorState } from './editor-state';
import { selectedIn, selectedItem } from './items';
import { shownFloor, shownGrid } from './shown-grid';
import { sketchOf, type Message } from './work';

type Wording = { t: TFunction; words: Words; unit: LengthUnit };

/** The `aside` is a quiet second line, which a screen reader does not announce. */
type Hint = { text: string; alarming: boolean; aside?: string };

function wordMessage(message: Message, t: TFunction): string {
  if (message.kind === 'refused') return t(`editor.refusal.${message.refusal}`, LIMITS);
  if (message.kind === 'deleted') return t('editor.deleted', { label: message.label });
  const { kind, doorsDropped: count } = message;
  const done = t(kind === 'boundary-cleared' ? 'editor.cleared' : 'editor.pointDeleted');
  if (count) return `${done} ${t('editor.doorsDropped', { count })}`;
  return kind === 'boundary-opened' ? `${done} ${t('editor.closeAgain')}` : done;
}

function aboutSelection(state: EditorState, { t, words }: Wording): string | undefined {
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

/** The floor area shows at once if the length was mistyped. */
function aboutScale(state: EditorState, metresPerPx: number, { t, words, unit }: Wording): string {
  const floor = shownFloor(state);
  const area = floor && areaText(floor.areaPx, { words, unit, metresPerPx });
  return area ? t('editor.hint.scaleGives', { area }) : t('editor.hint.scaleSet');
}

function nextStep(state: EditorState, wording: Wording): string {
  const { t } = wording;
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
      return t(detection && 'proposal' in detection ? 'editor.hint.proposal' : 'editor.hint.detecting');
    case 'door':
      return t(boundary.closed ? 'editor.hint.door' : 'editor.hint.needsBoundary');
    case 'scale':
      if (sketched) return t(sketched === 1 ? 'editor.hint.scaleSecond' : 'editor.hint.scaleAdjust');
      return scaleMetresPerPx ? aboutScale(state, scaleMetresPerPx, wording) : t('editor.hint.scale');
    case 'north':
      return t('editor.north.ask');
    case 'facing':
      return t(state.facingWall === null ? 'editor.north.tapWall' : 'editor.north.typeFacing');
    default:
      if (!sketched) return t(`editor.hint.${tool}`);
      return t(sketched < 3 ? 'editor.hint.nextCorner' : 'editor.hint.closeShape');
  }
}

function asideOf({ detection, message }: EditorState, t: TFunction): string | undefined {
  if (detection && 'progress' in detection) return `${Math.round(detection.progress * 100)}%`;
  return message?.kind === 'refused' && message.refusal === 'no-boundary-found' ? t('editor.zoomToDetect') : undefined;
}

/** The one line that says what has happened, or else what to do next. */
export function hintFor(state: EditorState, wording: Wording): Hint {
  const { t } = wording;
  const { live } = state;
  if (live?.deleting) return { text: t('editor.hint.releaseToDelete'), alarming: true };
  const message = live ? live.message : state.message;
  const text = message ? wordMessage(message, t) : (aboutSelection(state, wording) ?? nextStep(state, wording));
  return { text, alarming: message?.kind === 'refused', aside: live ? undefined : asideOf(state, t) };
}
