export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Text that users write. Either language may be empty, and then the other one is shown. */
export type Bilingual = Record<Language, string>;

export const NO_TEXT: Bilingual = { en: '', es: '' };

export function textIn(text: Bilingual, language: Language): string {
  return text[language] || text.en || text.es;
}

export function hasText(text: Bilingual): boolean {
  return LANGUAGES.some((language) => text[language].trim() !== '');
}

/** Folds case, accents and spacing, for comparing and searching. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
