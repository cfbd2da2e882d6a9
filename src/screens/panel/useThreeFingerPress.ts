import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { Draft } from '@/services/pump/draft';
import { useRuntime } from '@/services/runtime/hooks';

import { useHold } from './useHold';

const FINGERS = 3;

type TouchProps = Record<
  'onTouchStartCapture' | 'onTouchEnd' | 'onTouchCancel',
  (event: GestureResponderEvent) => void
>;

/**
 * Props for the view around the pump. They only watch touches, so no key waits to learn whether a
 * gesture is coming. The digits that the first two fingers typed are taken back at the third.
 */
export function useThreeFingerPress(): TouchProps {
  const { session } = useRuntime();
  const hold = useHold();
  const draftAtFirstFinger = useRef<Draft | null>(null);
  const currentDraft = (): Draft | null => session.store.getState().state.pump.draft;

  const takeBackTyping = (): void => {
    const [before, now] = [draftAtFirstFinger.current, currentDraft()];
    if (!before || now?.slot !== before.slot || now.step !== before.step) return;
    const { entry, touched } = before;
    if (now.entry !== entry) session.dispatch({ type: 'takeBackTyping', entry, touched });
  };

  const onLift = (): void => {
    draftAtFirstFinger.current = null;
    hold.end();
  };

  return {
    onTouchStartCapture: ({ nativeEvent: { touches } }) => {
      // A key that left the screen under a finger never reports its lift.
      if (touches.length === 1) onLift();
      draftAtFirstFinger.current ??= currentDraft();
      if (touches.length !== FINGERS) return hold.end();
      takeBackTyping();
      hold.begin();
    },
    onTouchEnd: onLift,
    onTouchCancel: onLift,
  };
}
