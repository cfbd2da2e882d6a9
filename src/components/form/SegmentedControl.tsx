import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '../theme';
import { keyProps } from '../ui/keyProps';
import { Text } from '../ui/Text';
import { Field, type FieldProps } from './Field';
import type { Option, OptionValue } from './option';
import { radioGroupProps } from './radioGroup';

interface SegmentedControlProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of a few choices, all in view. */
export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        {...radioGroupProps(field.label)}
        testID={field.testID}
        style={[styles.track, field.disabled && styles.disabled]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          const choose = field.disabled ? undefined : (): void => onChange(option.value);
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              disabled={field.disabled}
              onPress={choose}
              {...keyProps({ ' ': choose })}
              testID={option.testID}
              style={({ pressed }) => [
                styles.segment,
                pressed && styles.pressed,
                chosen && styles.chosen,
              ]}
            >
              <Text variant="strong" tone={chosen ? 'inverse' : 'ink'} style={styles.label}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.md + 2,
    backgroundColor: colors.pressed,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  pressed: { backgroundColor: colors.edge },
  chosen: { backgroundColor: colors.brand },
  label: { fontSize: 15, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
