import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { createPressQueue, type QueuedKey } from './pressQueue';

type Point = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;

export interface TrackedKey extends QueuedKey {
  covers: (point: Point) => boolean;
}

export interface TouchTracker {
  /** Adds a key, and returns the function that removes it. */
  add: (key: TrackedKey) => () => void;
  /** Called by the key under a touch, before the touch bubbles up to the surface. */
  aim: (key: TrackedKey) => void;
  onTouchStart: (event: GestureResponderEvent) => void;
  onTouchEnd: (event: GestureResponderEvent) => void;
  onTouchCancel: () => void;
}

/** Three fingers are the instructor's gesture, and press nothing. */
const MOST_FINGERS = 2;
const SLIDE_OFF_DISTANCE = 48;

/** Follows each finger by itself. React Native's responder follows one, and drops the other's key. */
export function createTouchTracker(): TouchTracker {
  const queue = createPressQueue();
  const keys = new Set<TrackedKey>();
  const landings = new Map<NativeTouchEvent['identifier'], Point>();
  let aimed: TrackedKey | undefined;

  function onTouchStart({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent): void {
    const target = aimed;
    aimed = undefined;
    const isAlone = touches.length === 1;
    if (isAlone) landings.clear();
    if (isAlone || touches.length > MOST_FINGERS) queue.abandon();
    if (touches.length > MOST_FINGERS) return;
    for (const { identifier, pageX, pageY } of Array.from(changedTouches)) {
      // Android sends a second finger to the first one's view, so its key is found by position.
      const key = isAlone ? target : [...keys].find((each) => each.covers({ pageX, pageY }));
      if (!key) continue;
      landings.set(identifier, { pageX, pageY });
      queue.land(identifier, key);
    }
  }

  function onTouchEnd(event: GestureResponderEvent): void {
    for (const { identifier, pageX, pageY } of Array.from(event.nativeEvent.changedTouches)) {
      const landing = landings.get(identifier);
      if (!landing) continue;
      landings.delete(identifier);
      // A browser would follow the touch with a click, which would be a second press.
      if (event.cancelable) event.preventDefault();
      const slid = Math.hypot(pageX - landing.pageX, pageY - landing.pageY);
      queue.lift(identifier, slid < SLIDE_OFF_DISTANCE);
    }
  }

  return {
    add: (key) => {
      keys.add(key);
      return () => {
        keys.delete(key);
        queue.forget(key);
      };
    },
    aim: (key) => {
      aimed = key;
    },
    onTouchStart,
    onTouchEnd,
    onTouchCancel: queue.abandon,
  };
}
