import { foldText } from '@/utils/bilingual';

interface LetterRange {
  /** `A–D` */
  label: string;
  /** The position of the first name under each of its letters. */
  starts: number[];
}

/** Splits sorted names into at most `count` runs of whole letters, of about equal length. */
export function letterRanges(names: string[], count: number): LetterRange[] {
  const runs = Array.from({ length: count }, () => new Map<string, number>());
  const seen = new Set<string>();
  names.forEach((name, index) => {
    const letter = foldText(name.trimStart().charAt(0)).toUpperCase();
    if (seen.has(letter)) return;
    seen.add(letter);
    runs[Math.floor((index * count) / names.length)]?.set(letter, index);
  });
  return runs
    .filter((run) => run.size > 0)
    .map((run) => {
      const [first, ...rest] = run.keys();
      return { label: [first, ...rest.slice(-1)].join('–'), starts: [...run.values()] };
    });
}
