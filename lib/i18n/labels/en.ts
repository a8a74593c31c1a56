export const englishLabels = {} as const;
