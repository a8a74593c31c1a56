export const exportWords = {} as const;
