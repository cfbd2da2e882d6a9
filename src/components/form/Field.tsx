import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';

import { colors, radius, space, TOUCH_TARGET } from '../theme';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  /** In a grid (`cell`) or a sentence (`inline`), the label is for screen readers only. */
  variant?: 'field' | 'cell' | 'inline';
  hint?: string;
  error?: string;
  /** Marks the field as faulty where the reason is shown elsewhere. */
  invalid?: boolean;
  optional?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface FrameProps extends FieldProps {
  children: ReactNode;
  /** The id of the error or hint, for the control that it describes. */
  noteId?: string;
}

/** The label, hint and error around any control. */
export function Field({
  label,
  variant = 'field',
  hint,
  error,
  optional = false,
  style,
  children,
  noteId,
}: FrameProps): ReactElement {
  const t = useTranslator(controlMessages);
  return (
    <View style={[styles.field, style]}>
      {variant === 'field' && (
        <Text variant="label">
          {label}
          {optional && <Text variant="caption" tone="quiet">{` (${t('optional')})`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="label" tone="danger" role="alert" aria-live="polite" id={noteId}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="quiet" id={noteId}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outlined box that text fields and selects share. */
export function boxStyle(field: FieldProps, active: boolean): StyleProp<ViewStyle> {
  return [
    styles.box,
    field.variant === 'cell' && styles.cell,
    active && styles.active,
    (field.invalid || Boolean(field.error)) && styles.invalid,
    field.disabled && styles.disabled,
  ];
}

const styles = StyleSheet.create({
  field: { gap: space.xs, maxWidth: '100%' },
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.control,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  cell: { borderRadius: radius.sm },
  active: { borderColor: colors.brand, boxShadow: `0 0 0 2px ${colors.brand}` },
  invalid: { borderColor: colors.alarm, backgroundColor: colors.alarmTint },
  disabled: { borderColor: colors.line, backgroundColor: colors.page },
});
