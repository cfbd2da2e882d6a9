export interface QueuedKey {
  /** It acts as the finger lands. Any other key acts as the finger lifts. */
  instant: boolean;
  act: () => void;
  showHeld: (held: boolean) => void;
}

interface Press {
  key: QueuedKey;
  ready: boolean;
}

type Finger = number | string;

interface PressQueue {
  land: (finger: Finger, key: QueuedKey) => void;
  /** A finger that has slid off its key presses nothing. */
  lift: (finger: Finger, onKey: boolean) => void;
  /** Drops the presses of a key that has left the screen. */
  forget: (key: QueuedKey) => void;
  /** Drops every press that has not acted yet. */
  abandon: () => void;
}

/**
 * Makes keys act once each, in the order in which fingers landed. With two thumbs, a digit can land
 * before ENTER lifts: it waits its turn, or it would be added to the value being entered.
 */
export function createPressQueue(): PressQueue {
  const held = new Map<Finger, Press>();
  let waiting: Press[] = [];

  function actInTurn(): void {
    while (waiting[0]?.ready) waiting.shift()?.key.act();
  }

  function land(finger: Finger, key: QueuedKey): void {
    if (held.has(finger)) return;
    const press = { key, ready: key.instant };
    held.set(finger, press);
    waiting.push(press);
    key.showHeld(true);
    actInTurn();
  }

  function lift(finger: Finger, onKey: boolean): void {
    const press = held.get(finger);
    if (!press) return;
    held.delete(finger);
    press.key.showHeld(false);
    press.ready ||= onKey;
    if (!press.ready) waiting = waiting.filter((each) => each !== press);
    actInTurn();
  }

  function forget(key: QueuedKey): void {
    for (const [finger, press] of held) if (press.key === key) lift(finger, false);
  }

  function abandon(): void {
    waiting = [];
    for (const finger of held.keys()) lift(finger, false);
  }

  return { land, lift, forget, abandon };
}
