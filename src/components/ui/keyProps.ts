interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/**
 * Props that answer keyboard keys in a browser. react-native-web presses only buttons with the
 * space bar, and gives a slider no keys at all.
 */
export function keyProps(actions: Record<string, (() => void) | undefined>): object {
  return {
    onKeyDown: (event: KeyEvent): void => {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
