import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type PointerEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { TouchContext } from './TouchSurface';
import type { TrackedKey } from './touchTracker';

export interface TouchableProps extends Pick<ViewProps, 'aria-label' | 'style' | 'testID'> {
  onPress: () => void;
  /** Acts as the finger lands, as a digit does. Otherwise sliding off takes the press back. */
  instant?: boolean;
  heldStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A part of the device that can be pressed: once for each touch, click, key or spoken command. */
export function Touchable({
  onPress,
  instant = false,
  style,
  heldStyle = styles.held,
  ...view
}: TouchableProps): ReactElement {
  const tracker = useContext(TouchContext);
  const [held, setHeld] = useState(false);
  const element = useRef<View>(null);
  const key = useRef<TrackedKey>(null);
  const latestOnPress = useRef(onPress);

  useEffect(() => {
    latestOnPress.current = onPress;
  }, [onPress]);

  useEffect(() => {
    key.current = {
      instant,
      act: () => latestOnPress.current(),
      showHeld: setHeld,
      covers: ({ pageX, pageY }) => {
        const box = element.current?.getBoundingClientRect();
        if (!box) return false;
        return pageX >= box.left && pageX <= box.right && pageY >= box.top && pageY <= box.bottom;
      },
    };
    return tracker?.add(key.current);
  }, [tracker, instant]);

  const followMouse = ({ nativeEvent }: PointerEvent, down: boolean): void => {
    if (nativeEvent.pointerType === 'mouse') setHeld(down);
  };
  // A mouse, a keyboard and most screen readers send a click. React Native's types leave it out.
  const clickProps = { onClick: () => onPress() };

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
      onPointerDown={(event) => followMouse(event, true)}
      onPointerUp={(event) => followMouse(event, false)}
      onPointerLeave={(event) => followMouse(event, false)}
      style={[styles.touchable, style, held && heldStyle]}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { cursor: 'pointer', ...Platform.select({ web: { touchAction: 'manipulation' } }) },
  held: { opacity: 0.75 },
});
