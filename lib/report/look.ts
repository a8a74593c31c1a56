import { LIGHT } from '@/lib/theme/palette';

/** A report is paper, whatever the app's theme. */
export const INK = {
  paper: LIGHT.card,
  text: LIGHT.text,
  muted: LIGHT.mutedText,
  accent: LIGHT.primary,
  warning: LIGHT.warning,
  rule: LIGHT.border,
} as const;
