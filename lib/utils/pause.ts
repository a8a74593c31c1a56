/** With no time given, it only lets the screen draw and answer. */
export const pause = (ms = 0): Promise<void> => new Promise((resume) => setTimeout(resume, ms));
