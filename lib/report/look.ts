import { SIDE_TINTS } from '@/lib/scene/styles';
import { LIGHT } from '@/lib/theme/palette';
import { sideOf, type PadaCode } from '@/lib/vastu/names';

/** A report is paper, whatever the app's theme. */
export const INK = {
  paper: LIGHT.card,
  text: LIGHT.text,
  muted: LIGHT.mutedText,
  accent: LIGHT.primary,
  warning: LIGHT.warning,
  rule: LIGHT.border,
} as const;

/** A pada's code stands on the tint that its side has on the plan. */
export const padaTint = (code: PadaCode): string => SIDE_TINTS[sideOf(code)][1];
