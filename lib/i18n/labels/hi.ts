import type { Translation } from '@/lib/i18n/translation';

import type { englishLabels } from './en';

export const hindiLabels: Translation<typeof englishLabels> = {};
