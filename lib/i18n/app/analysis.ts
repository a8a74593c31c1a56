export const analysisWords = {} as const;
