import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radius, tones, TOUCH_TARGET, type Tone } from '@/components/theme';
import type { ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface PanelKeyProps extends Omit<ButtonProps, 'variant' | 'busy' | 'disabled'> {
  /** Lights the key, as while its alarm is active. */
  lit?: Tone;
}

/** A button small enough that ten alarms on four channels fit one screen. With an icon it is flat. */
export function PanelKey({
  label,
  onPress,
  icon: KeyIcon,
  lit,
  accessibilityLabel,
  style,
  testID,
}: PanelKeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.key,
        !KeyIcon && styles.outlined,
        lit && { backgroundColor: tones[lit].ground, borderColor: tones[lit].ink },
        pressed && styles.pressed,
        style,
      ]}
    >
      {KeyIcon && <KeyIcon size={18} color={colors.brand} />}
      <Text variant="small" tone={lit ?? (KeyIcon ? 'info' : 'ink')} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
    borderRadius: radius.sm,
  },
  outlined: { backgroundColor: colors.body, borderColor: colors.edge, borderWidth: 1 },
  pressed: { backgroundColor: colors.pressed },
  label: { textAlign: 'center', maxWidth: '100%' },
});
