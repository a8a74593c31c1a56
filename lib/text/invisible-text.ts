/** Joiners, direction marks, fillers, variation selectors, tags and the blank Braille cell. */
const INVISIBLE =
  /[\u0080-\u009F\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFEFF\uFFA0]|\uDB40[\uDC00-\uDDEF]/g;

export const withoutInvisible = (text: string): string => text.replace(INVISIBLE, '');

export const showsSomething = (text: string): boolean => withoutInvisible(text).trim() !== '';
