/** Long work reports the share that is done, from 0 to 1, and waits while the app catches up. */
export type Pace = (done: number) => Promise<void>;

const ITEMS_BETWEEN_REPORTS = 250;

export async function forEachPaced<Item>(
  items: readonly Item[],
  pace: Pace,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_BETWEEN_REPORTS) {
    await pace(start / items.length);
    items.slice(start, start + ITEMS_BETWEEN_REPORTS).forEach((item) => visit(item));
  }
}

/** The pace of one stage, which covers `from` to `to` of the whole work. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + done * (to - from));
}
