/** Turns lists of spellings, parted by spaces, into a look-up of what each spelling means. */
export function wordList<Meaning extends string>(
  spellings: Partial<Record<Meaning, string>>,
): ReadonlyMap<string, Meaning> {
  const lists = Object.entries(spellings) as [Meaning, string][];
  return new Map(
    lists.flatMap(([meaning, words]) => words.split(/\s+/).map((word) => [word, meaning] as const)),
  );
}
