import type { CareArea, Drug } from '@/services/clinical/drugSchema';

export interface LibraryContents {
  careAreas: readonly CareArea[];
  drugs: readonly Drug[];
}

export interface StoredLibrary extends LibraryContents {
  defaultCareAreaId: string;
}

/** How the records of a file stand to those on the device. */
export interface Comparison<Item> {
  added: Item[];
  /** Both have the stored record's id. */
  changed: { before: Item; after: Item }[];
  unchanged: Item[];
  /** Stored, and not in the file. */
  absent: Item[];
}

export interface LibraryComparison {
  careAreas: Comparison<CareArea>;
  drugs: Comparison<Drug>;
}

/** Whether two values of plain JSON are equal, whatever the order of their keys. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length && keys.every((key) => isSame(left[key], right[key]))
  );
}

/** Compares by id, so each incoming record must already bear the id of the one that it matches. */
export function compareById<Item extends { id: string }>(
  incoming: readonly Item[],
  stored: readonly Item[],
): Comparison<Item> {
  const unmatched = new Map(stored.map((item) => [item.id, item]));
  const comparison: Comparison<Item> = { added: [], changed: [], unchanged: [], absent: [] };
  for (const after of incoming) {
    const before = unmatched.get(after.id);
    unmatched.delete(after.id);
    if (!before) comparison.added.push(after);
    else if (isSame(before, after)) comparison.unchanged.push(before);
    else comparison.changed.push({ before, after });
  }
  return { ...comparison, absent: [...unmatched.values()] };
}

/** All that the file holds, as it would be stored. */
export function incomingOf<Item>({ added, changed, unchanged }: Comparison<Item>): Item[] {
  return [...unchanged, ...changed.map(({ after }) => after), ...added];
}
