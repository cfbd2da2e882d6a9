import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radius, tones, TOUCH_TARGET, type Tone } from '../theme';
import type { Icon } from './icon';

interface IconButtonProps {
  icon: Icon;
  /** Read by a screen reader. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** For a button that shows and hides something. */
  expanded?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  tone = 'neutral',
  expanded,
  disabled = false,
  testID,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <ButtonIcon size={20} color={tones[tone].ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.35 },
});
