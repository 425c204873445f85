export const LANGUAGES = ['nl', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language. */
export type Wording = Readonly<Record<Language, string>>;
export type WordingParams = Readonly<Record<string, string | number>>;

export const LOCALES: Wording = { nl: 'nl-NL', en: 'en-GB' };

/** The text in one language, with each `{name}` filled in. */
export function phrase(wording: Wording, language: Language, params: WordingParams = {}): string {
  return wording[language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = params[name] ?? '';
    return typeof value === 'number'
      ? value.toLocaleString(LOCALES[language], { maximumFractionDigits: 4 })
      : value;
  });
}
