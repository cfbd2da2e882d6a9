export function sumOf<Item>(
  items: readonly Item[],
  amountOf: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + amountOf(item, index), 0);
}
