/** Widths in ems, a little over those of IBM Plex Sans SemiBold. */
function emsOf(character: string): number {
  if (/[ \u00a0ijl.,'’]/.test(character)) return 0.29;
  if (/[Ifrt\-/]/.test(character)) return 0.41;
  if (/[mwMW%]/.test(character)) return 0.9;
  return /[A-Z]/.test(character) ? 0.66 : 0.57;
}

export function textWidth(text: string, size: number): number {
  return [...text].reduce((ems, character) => ems + emsOf(character), 0) * size;
}

/** How many lines a text wraps to, known before it is drawn. Infinity if a word is too wide. */
export function linesNeeded(text: string, size: number, width: number): number {
  let lines = 1;
  let line = '';
  for (const word of text.match(/(?:[^\s-]|\u00a0)+[\s-]*/g) ?? []) {
    if (textWidth(word.trim(), size) > width) return Infinity;
    const wraps = textWidth((line + word).trim(), size) > width;
    lines += wraps ? 1 : 0;
    line = wraps ? word : line + word;
  }
  return lines;
}
