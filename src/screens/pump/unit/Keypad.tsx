import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Key, type KeyLook } from '@/components/pump/keys/Key';
import { colors } from '@/components/theme';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { pumpKeyMessages } from '@/services/i18n/messages/pumpKeys';
import type { HardKey } from '@/services/pump/commands';
import { isDigit } from '@/services/pump/entry';
import { isTyping } from '@/services/pump/pump';

import { clamp } from '../layout';
import { useCommands } from '../useCommands';
import { useLayout } from '../useLayout';
import { keypadRows, keyTestId } from './keypadRows';

const LOOKS: Partial<Record<HardKey, KeyLook>> = {
  enter: 'enter',
  start: 'start',
  silence: 'silence',
};

export const Keypad = memo(function Keypad(): ReactElement {
  const { keypad, gap } = useLayout();
  return (
    <View style={{ width: keypad.width, gap }}>
      {keypadRows(keypad, gap).map((row, index) => (
        <View key={index} style={[styles.row, { height: keypad.keyHeight, gap }]}>
          {row.map(({ key, width }) => (
            <KeypadKey key={key} name={key} width={width} />
          ))}
        </View>
      ))}
    </View>
  );
});

function KeypadKey({ name, width }: { name: HardKey; width: number }): ReactElement {
  const t = useTranslator(pumpKeyMessages);
  const { decimalMark } = useLocale();
  const { keypad } = useLayout();
  const { press } = useCommands();
  const command = { type: 'key', key: name } as const;
  const digitSize = clamp(keypad.keyHeight * 0.52, 20, 32);
  const key = {
    testID: keyTestId(name),
    instant: isTyping(command),
    onPress: () => press(command),
    width,
  };

  if (isDigit(name)) return <Key {...key} look="digit" label={name} labelSize={digitSize} />;
  const words = t(`key.${name}`);
  if (name === 'point') {
    return <Key {...key} look="digit" label={decimalMark} labelSize={28} aria-label={words} />;
  }
  if (name === 'backspace') {
    return (
      <Key {...key} aria-label={words}>
        <Delete size={digitSize} color={colors.ink} />
      </Key>
    );
  }
  const wordSize = keypad.compact ? 12 : clamp(keypad.width / 28, 12, 15);
  return <Key {...key} look={LOOKS[name]} label={words} labelSize={wordSize} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
