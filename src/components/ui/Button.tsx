import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '../theme';
import type { Icon } from './icon';
import { Text } from './Text';

const CLEAR = 'transparent';

const LOOKS = {
  primary: { ink: colors.surface, ground: colors.brand, pressed: colors.brandPressed, edge: CLEAR },
  secondary: {
    ink: colors.ink,
    ground: colors.surface,
    pressed: colors.pressed,
    edge: colors.edge,
  },
  quiet: { ink: colors.brand, ground: CLEAR, pressed: colors.pressed, edge: CLEAR },
  danger: { ink: colors.surface, ground: colors.alarm, pressed: colors.alarmInk, edge: CLEAR },
  quietDanger: { ink: colors.alarmInk, ground: CLEAR, pressed: colors.alarmTint, edge: CLEAR },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: Icon;
  disabled?: boolean;
  /** Shows that the work goes on, and takes no second press. */
  busy?: boolean;
  /** A fuller name for a screen reader. It should contain the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: ButtonIcon,
  disabled = false,
  busy = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const look = LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? look.pressed : look.ground, borderColor: look.edge },
        look.ground === CLEAR && styles.bare,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={look.ink} />}
      {ButtonIcon && !busy && (
        <View>
          <ButtonIcon size={18} color={look.ink} />
        </View>
      )}
      <Text variant="strong" style={[styles.label, { color: look.ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  bare: { paddingHorizontal: 10, gap: 6 },
  label: { fontSize: 15, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
