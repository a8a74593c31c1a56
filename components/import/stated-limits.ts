import { LIMITS } from '@/lib/constants/limits';

/** The limits in the units that messages use. */
export const STATED_LIMITS = { megabytes: LIMITS.fileBytes / 2 ** 20, megapixels: LIMITS.imagePixels / 1e6 };
