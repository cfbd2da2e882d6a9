import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { lockMessages } from '@/services/i18n/messages/lock';
import { PIN_LENGTH } from '@/services/lock/pinRules';
import { useServices } from '@/services/runtime/hooks';

export const PIN_SHEET_WIDTH = 360;

/** A phone on its side. */
const SHORT_WINDOW = 480;
const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface PinPadProps {
  instruction: string;
  /** A countdown, which a screen reader is spared from hearing every second. */
  detail?: string;
  /** Shown in place of the instruction until the next digit. */
  error?: string;
  disabled?: boolean;
  onComplete: (pin: string) => void;
}

/** Keys of its own, so that no system keyboard echoes the PIN and no browser offers to keep it. */
export function PinPad({
  instruction,
  detail,
  error,
  disabled = false,
  onComplete,
}: PinPadProps): ReactElement {
  const t = useTranslator(lockMessages);
  const [digits, setDigits] = useState('');
  const showsError = error !== undefined && digits === '';

  const press = (key: string): void => {
    if (disabled) return;
    if (key === 'Backspace') setDigits(digits.slice(0, -1));
    if (!DIGITS.includes(key)) return;
    const pin = digits + key;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  };
  useKeyboard(press);

  return (
    <View style={styles.pad}>
      <Text aria-live="polite" tone={showsError ? 'danger' : 'quiet'} style={styles.message}>
        {showsError ? error : instruction}
      </Text>
      {detail ? <Text variant="strong">{detail}</Text> : null}
      <View
        accessible
        role="img"
        aria-label={t('digitsTyped', { typed: digits.length, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
        ))}
      </View>
      <View style={[styles.keys, disabled && styles.disabled]}>
        {DIGITS.map((digit) => (
          <PinKey key={digit} label={digit} disabled={disabled} onPress={() => press(digit)}>
            <Text variant="figure">{digit}</Text>
          </PinKey>
        ))}
        <PinKey label={t('deleteDigit')} disabled={disabled} onPress={() => press('Backspace')}>
          <Delete size={24} color={colors.ink} />
        </PinKey>
      </View>
    </View>
  );
}

function useKeyboard(onKey: (key: string) => void): void {
  const { hardwareKeys } = useServices();
  const press = useEffectEvent(onKey);
  useEffect(
    () =>
      hardwareKeys.subscribe((key) => {
        const isPadKey = key === 'Backspace' || DIGITS.includes(key);
        if (isPadKey) press(key);
        return isPadKey;
      }),
    [hardwareKeys],
  );
}

interface PinKeyProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

function PinKey({ label, ...key }: PinKeyProps): ReactElement {
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  return (
    <Pressable
      {...key}
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.key, isShort && styles.shortKey, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: space.lg },
  message: { textAlign: 'center' },
  dots: { flexDirection: 'row', gap: space.lg },
  dot: {
    width: 16,
    height: 16,
    borderColor: colors.brand,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.brand },
  keys: {
    width: 256,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  key: {
    width: 80,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
    borderRadius: radius.md,
  },
  shortKey: { minHeight: TOUCH_TARGET },
  pressed: { backgroundColor: colors.edge },
  disabled: { opacity: 0.4 },
});
