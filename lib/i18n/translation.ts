/** The same keys as the English words, so that a missing one fails the type check. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
