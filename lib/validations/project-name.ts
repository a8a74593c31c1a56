import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';
import { i18n } from '@/lib/i18n';
import { showsSomething } from '@/lib/text/invisible-text';

/** A name as typed or pasted: one line, without outer spaces. */
export const projectNameSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\u0000-\u001F\u007F]+/g, ' ').trim())
  .refine(showsSomething, i18n.t('projects.name.empty'))
  .max(LIMITS.nameLength, i18n.t('projects.name.tooLong', { most: LIMITS.nameLength }));
