/** The same words, but no line breaks between a figure and its unit. */
export function keepUnits(words: string): string {
  return words.replace(/(\d) /g, '$1\u00a0');
}
