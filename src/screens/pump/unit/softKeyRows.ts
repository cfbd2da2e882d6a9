/** Four keys to a row, unless a fifth column saves the learner a press of More. */
const USUAL_COLUMNS = 4;

type SoftKeyPlace<Key> = Key | 'more' | 'blank';

interface Room {
  columns: number;
  rows: number;
}

function padded<Key>(keys: Key[], length: number): SoftKeyPlace<Key>[] {
  return Array.from({ length }, (_, index) => keys[index] ?? 'blank');
}

/**
 * Lays soft keys out, top row first. The most used keys start the bottom row, and an alarm's fix
 * always ends it. `turns` is how many times More has been pressed.
 */
export function softKeyRows<Key>(
  keys: Key[],
  fix: Key | null,
  room: Room,
  turns: number,
): SoftKeyPlace<Key>[][] {
  const pinned: SoftKeyPlace<Key>[] = fix === null ? [] : [fix];
  const count = keys.length + pinned.length;
  const usual = Math.min(USUAL_COLUMNS, room.columns);
  const rows = count <= room.columns ? 1 : room.rows;
  const columns = count <= usual * rows ? usual : room.columns;
  if (count > columns * rows) pinned.unshift('more');
  // Keeping the fix's place free stops the keys from moving under a finger as an alarm begins.
  else if (fix === null && count < columns * rows) pinned.push('blank');

  const perTurn = columns * rows - pinned.length;
  const start = (turns % Math.max(1, Math.ceil(keys.length / perTurn))) * perTurn;
  const shown = keys.slice(start, start + perTurn);
  const inBottomRow = columns - pinned.length;
  const bottom = [...padded(shown, inBottomRow), ...pinned];
  return rows === 1 ? [bottom] : [padded(shown.slice(inBottomRow), columns), bottom];
}
