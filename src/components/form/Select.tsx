import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';

import { colors, space, TOUCH_TARGET } from '../theme';
import { Text } from '../ui/Text';
import { boxStyle, Field, type FieldProps } from './Field';
import type { Option, OptionValue } from './option';
import { OptionSheet } from './OptionSheet';

interface SelectProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  /** A value that no option has shows the placeholder. */
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  ref?: Ref<View>;
}

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  ref,
  ...field
}: SelectProps<Value>): ReactElement {
  const t = useTranslator(controlMessages);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const text = chosen?.label ?? placeholder ?? t('choose');
  const isCell = field.variant === 'cell';

  return (
    <Field {...field}>
      <Pressable
        ref={ref}
        role="button"
        aria-label={`${field.label}: ${text}`}
        aria-haspopup="dialog"
        disabled={field.disabled}
        onPress={() => setOpen(true)}
        testID={field.testID}
        style={({ pressed }) => [boxStyle(field, pressed), styles.box, isCell && styles.cell]}
      >
        <Text
          variant={isCell ? 'caption' : 'body'}
          tone={chosen ? 'ink' : 'quiet'}
          numberOfLines={isCell ? 2 : undefined}
          style={styles.text}
        >
          {text}
        </Text>
        <View>
          <ChevronDown size={isCell ? 14 : 18} color={colors.quietInk} />
        </View>
      </Pressable>
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onClose={() => setOpen(false)}
          onChoose={(choice) => {
            setOpen(false);
            onChange(choice);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // As tall as a text field, whose border lies outside its input.
  box: {
    minHeight: TOUCH_TARGET + 2,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 2,
  },
  cell: { gap: space.xs, paddingHorizontal: space.sm },
  text: { flexGrow: 1 },
});
