/** The same keys as the English file, so that a missing or stray one fails the type check. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
