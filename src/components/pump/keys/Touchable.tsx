import {
  useContext,
  useEffect,
  useRef,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Pointer } from '../Pointer';
import { claimTouches } from './claimTouches';
import { TouchContext } from './TouchSurface';
import type { TrackedKey } from './touchTracker';
import { useHeldLook, type HeldLook } from './useHeldLook';

export interface TouchableProps extends Pick<ViewProps, 'aria-label' | 'style' | 'testID'> {
  onPress: () => void;
  /** Acts as the finger lands, as a digit does. Otherwise sliding off takes the press back. */
  instant?: boolean;
  heldLook?: HeldLook;
  children?: ReactNode;
}

/** A tap can be over before the next frame, and the key must still be seen to move. */
const RISE_DELAY_MS = 50;
const DIMMED = { opacity: 0.75 };

/** A part of the device that can be pressed: once for each touch, click, key or spoken command. */
export function Touchable({
  onPress,
  instant = false,
  style,
  heldLook = DIMMED,
  children,
  ...view
}: TouchableProps): ReactElement {
  const tracker = useContext(TouchContext);
  const element = useRef<View>(null);
  const [heldStyle, setHeld] = useHeldLook(element, heldLook);
  const key = useRef<TrackedKey>(null);
  const latestOnPress = useRef(onPress);

  useEffect(() => {
    latestOnPress.current = onPress;
  }, [onPress]);

  useEffect(() => {
    let rising: ReturnType<typeof setTimeout> | undefined;
    key.current = {
      instant,
      act: () => latestOnPress.current(),
      showHeld: (down) => {
        clearTimeout(rising);
        if (down) setHeld(true);
        else rising = setTimeout(setHeld, RISE_DELAY_MS, false);
      },
      covers: ({ pageX, pageY }) => {
        const box = element.current?.getBoundingClientRect();
        if (!box) return false;
        return pageX >= box.left && pageX <= box.right && pageY >= box.top && pageY <= box.bottom;
      },
    };
    const remove = tracker?.add(key.current);
    return () => {
      remove?.();
      clearTimeout(rising);
    };
  }, [tracker, instant, setHeld]);

  useEffect(() => (instant ? claimTouches(element.current) : undefined), [instant]);

  // A mouse, a keyboard and most screen readers send a click. React Native's types leave these out.
  const clickProps = {
    onClick: () => onPress(),
    // A browser clicks again and again while Enter is held.
    onKeyDown: (event: KeyboardEvent) =>
      event.repeat && event.key === 'Enter' && event.preventDefault(),
    onMouseDown: () => setHeld(true),
    onMouseUp: () => setHeld(false),
    onMouseLeave: () => setHeld(false),
  };

  return (
    <View
      ref={element}
      accessible
      role="button"
      tabIndex={0}
      {...view}
      {...clickProps}
      onAccessibilityTap={() => onPress()}
      onTouchStart={() => key.current && tracker?.aim(key.current)}
      style={[styles.touchable, style, heldStyle]}
    >
      {children}
      {view.testID && <Pointer id={view.testID} />}
    </View>
  );
}

const styles = StyleSheet.create({
  touchable: { cursor: 'pointer', ...Platform.select({ web: { touchAction: 'manipulation' } }) },
});
