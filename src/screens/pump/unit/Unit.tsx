import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { casing } from '@/components/pump/casing';

import { Display } from '../display/Display';
import { useHardwareKeypad } from '../useHardwareKeypad';
import { useLayout } from '../useLayout';
import { Keypad } from './Keypad';
import { SoftKeys } from './SoftKeys';

/** The programming unit. */
export function Unit(): ReactElement {
  const { unit, gap } = useLayout();
  const { width, height, padding, sideBySide } = unit;
  useHardwareKeypad();
  return (
    <View
      style={[
        casing.shell,
        styles.front,
        sideBySide && styles.row,
        { width, height, padding, borderRadius: padding + 8, gap: sideBySide ? 2 * gap : gap },
      ]}
    >
      <View style={[styles.column, { gap }]}>
        <Display />
        <SoftKeys />
      </View>
      <Keypad />
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch is looked for from front to back, so a key is found without searching the modules.
  front: { zIndex: 1 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
