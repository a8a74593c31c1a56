import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';
import { i18n } from '@/lib/i18n';

export const typedOptionalLabel = z.string().trim().max(LIMITS.labelLength);
export const typedLabel = typedOptionalLabel.min(1, { error: () => i18n.t('editor.items.emptyLabel') });
