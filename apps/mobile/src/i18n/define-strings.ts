type Translated<English> = { [Key in keyof English as Exclude<Key, `${string}_one`>]: string };

/** English may add `key_one` beside `key` for a count of one. Japanese must have every other key. */
export function defineStrings<const English extends Record<string, string>>(
  en: English,
  ja: NoInfer<Translated<English>>,
): { en: English; ja: Translated<English> } {
  return { en, ja };
}
