import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, space, tabularFigures, TOUCH_TARGET, typography } from '../theme';
import { Text } from '../ui/Text';
import { boxStyle, Field, type FieldProps } from './Field';

type InputProps = Omit<TextInputProps, 'style' | 'value' | 'onChange' | 'onChangeText'>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange: (text: string) => void;
  /** Shown inside the box, and read after the label. */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the box. */
  footer?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant,
  hint,
  error,
  invalid,
  optional,
  disabled,
  style,
  onChange,
  onFocus,
  onBlur,
  unit,
  leading,
  trailing,
  footer,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;
  const field = { label, variant, hint, error, invalid, optional, disabled, style };
  return (
    <Field {...field} noteId={noteId}>
      <View style={boxStyle(field, focused)}>
        {leading}
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={invalid || Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          autoComplete="off"
          readOnly={disabled}
          placeholderTextColor={colors.placeholder}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            variant === 'cell' && styles.cell,
            variant === 'inline' && styles.inline,
            input.multiline && styles.multiline,
          ]}
        />
        {unit ? (
          <Text variant="caption" tone="quiet" style={styles.unit} aria-hidden>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
      {footer}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    ...tabularFigures,
    flexGrow: 1,
    flexShrink: 1,
    width: 56,
    minWidth: 56,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    color: colors.ink,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  cell: { paddingHorizontal: space.sm },
  inline: { width: 84 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
});
