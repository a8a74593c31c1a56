import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';
import { i18n } from '@/lib/i18n';
import { parseAngle } from '@/lib/units/parse-angle';
import { parseLength } from '@/lib/units/parse-length';
import type { LengthUnit } from '@/types/project';

function refused(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export const typedAngle = z
  .string()
  .transform((text, context) => parseAngle(text) ?? refused(context, i18n.t('editor.north.notAnAngle')));

export function typedLength(unit: LengthUnit): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const metres = parseLength(text, unit);
    return typeof metres === 'number' ? metres : refused(context, i18n.t(`editor.scale.${metres}`));
  });
}

export const typedOptionalLabel = z.string().trim().max(LIMITS.labelLength);
export const typedLabel = typedOptionalLabel.min(1, { error: () => i18n.t('editor.label.empty') });
