import type { HalvedCopies } from './halved-copies.types';

export const halvedCopies: HalvedCopies = { areNeeded: false, of: async () => [] };
