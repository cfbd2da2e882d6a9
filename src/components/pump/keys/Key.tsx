import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { pumpColors } from '../pumpColors';
import { PumpText } from '../PumpText';
import { Touchable, type TouchableProps } from './Touchable';

const { ink, surface } = pumpColors;

const INKS = {
  digit: ink,
  plain: ink,
  enter: surface,
  start: surface,
  silence: ink,
  soft: pumpColors.displayText,
  lit: pumpColors.display,
};

export type KeyLook = keyof typeof INKS;

interface KeyProps extends Omit<TouchableProps, 'heldLook'> {
  label?: string;
  labelSize?: number;
  look?: KeyLook;
  width?: number;
}

/** The longest words need all of a key this narrow. A wider one keeps a margin around its label. */
const NARROW_KEY = 76;
/** Paint alone: opacity or a transform would make a browser rebuild its layers for each press. */
const SUNK = {
  boxShadow: 'inset 0 3px 0 rgba(0, 0, 0, 0.25), inset 0 0 0 100px rgba(0, 0, 0, 0.16)',
};

/** A moulded key that sinks under the finger. */
export function Key({
  label,
  labelSize = 13,
  look = 'plain',
  width,
  style,
  children,
  ...touchable
}: KeyProps): ReactElement {
  const paddingHorizontal = Math.min(8, Math.max(0, ((width ?? 0) - NARROW_KEY) / 4));
  return (
    <Touchable
      {...touchable}
      style={[styles.cap, looks[look], { width, paddingHorizontal }, style]}
      heldLook={SUNK}
    >
      {children}
      {label !== undefined && (
        <PumpText
          centered
          size={labelSize}
          weight={look === 'digit' || look === 'soft' ? 'medium' : 'semiBold'}
          color={INKS[look]}
        >
          {label}
        </PumpText>
      )}
    </Touchable>
  );
}

/** A soft key that has no job on this page. */
export function BlankKey({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[styles.cap, looks.soft, style]} />;
}

const looks = StyleSheet.create({
  digit: { backgroundColor: surface, borderColor: pumpColors.edge },
  plain: { backgroundColor: pumpColors.pressed, borderColor: pumpColors.edge },
  enter: { backgroundColor: pumpColors.brand, borderColor: pumpColors.brandPressed },
  start: { backgroundColor: pumpColors.running, borderColor: pumpColors.runningInk },
  silence: { backgroundColor: pumpColors.caution, borderColor: '#c99a06' },
  soft: { backgroundColor: pumpColors.displayRule, borderColor: pumpColors.display },
  lit: { backgroundColor: pumpColors.displayActive, borderColor: pumpColors.brand },
});

const styles = StyleSheet.create({
  cap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderBottomWidth: 3,
  },
});
