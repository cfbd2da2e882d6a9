import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../theme';
import { keyProps } from '../ui/keyProps';
import { Text } from '../ui/Text';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox';
  children: ReactNode;
}

/** A label and its mark, pressed as one. */
export function ToggleRow({
  role,
  label,
  hint,
  value,
  onChange,
  disabled = false,
  testID,
  children,
}: ToggleRowProps): ReactElement {
  const toggle = disabled ? undefined : (): void => onChange(!value);
  return (
    <Pressable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      {...keyProps({ ' ': toggle })}
      testID={testID}
      style={({ pressed }) => [
        styles.row,
        role === 'switch' && styles.markLast,
        (pressed || disabled) && styles.faded,
      ]}
    >
      {children}
      <View style={styles.texts}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.sm,
  },
  markLast: { flexDirection: 'row-reverse' },
  faded: { opacity: 0.6 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
