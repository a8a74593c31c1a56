export const projectsWords = {} as const;
