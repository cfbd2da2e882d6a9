import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from '@/components/pump/pumpColors';
import { figureSize, PumpText } from '@/components/pump/PumpText';
import { textWidth } from '@/components/pump/textFit';
import type { PumpState } from '@/services/pump/pumpState';
import { usePump } from '@/services/runtime/hooks';

import { Readout } from '../Readout';
import { useLayout } from '../useLayout';
import { Band } from './Band';
import { useDisplayType } from './useDisplayType';

/** How much taller than the others the row being typed is. */
const ACTIVE_SHARE = 1.7;

export interface RowSizes {
  figure: number;
  activeFigure: number;
  figureWidth: number;
  unitWidth: number;
}

/** The largest figures that let these rows fit between the title and the last line. */
export function useRowSizes(units: string[], hasActive: boolean): RowSizes {
  const { display } = useLayout();
  const type = useDisplayType();
  const bands = usePump((pump) => (pump.alarms.length > 0 ? 3.5 : 2.5));
  const room = display.height - type.titleHeight - bands * type.bandHeight;
  const rowHeight = room / (units.length + (hasActive ? ACTIVE_SHARE - 1 : 0));
  const unitWidth = Math.max(...units.map((unit) => Math.ceil(textWidth(unit, type.small))));
  return {
    figure: Math.min(type.figure, Math.floor(rowHeight * 0.82)),
    activeFigure: Math.min(type.activeFigure, Math.floor(rowHeight * ACTIVE_SHARE * 0.8)),
    figureWidth: display.width - unitWidth - 2 * type.inset - 6 * type.body,
    unitWidth,
  };
}

interface FigureRowProps {
  label: string;
  note?: ReactNode;
  unit: string;
  active?: boolean;
  sizes: RowSizes;
  /** A `Figure`. */
  children: ReactNode;
}

export function FigureRow({
  label,
  note,
  unit,
  active = false,
  sizes,
  children,
}: FigureRowProps): ReactElement {
  const { body, small } = useDisplayType();
  const color = active ? pumpColors.displayText : pumpColors.displayQuiet;
  return (
    <Band accessible style={active ? styles.activeRow : styles.row}>
      {active && <ActiveMark />}
      <View style={styles.words}>
        <PumpText size={body} weight={active ? 'medium' : 'regular'} color={color}>
          {label}
        </PumpText>
        {note}
      </View>
      <View style={styles.quantity}>
        {children}
        <PumpText size={small} color={color} style={{ minWidth: sizes.unitWidth }}>
          {unit}
        </PumpText>
      </View>
    </Band>
  );
}

export function RowNote({ text, caution }: { text: string; caution?: boolean }): ReactElement {
  const color = caution ? pumpColors.caution : pumpColors.displayQuiet;
  return (
    <PumpText size={useDisplayType().small} color={color}>
      {text}
    </PumpText>
  );
}

/** A note that follows each digit or tick. It may be empty. */
export function LiveNote({ read }: { read: (pump: PumpState) => string }): ReactElement {
  const { small } = useDisplayType();
  return (
    <Readout size={small} color={pumpColors.displayQuiet} read={(pump) => ({ text: read(pump) })} />
  );
}

interface FigureProps {
  read: (pump: PumpState) => { text: string; color?: string };
  sizes: RowSizes;
  active?: boolean;
  testID?: string;
}

export function Figure({ read, sizes, active, testID }: FigureProps): ReactElement {
  const largest = active ? sizes.activeFigure : sizes.figure;
  return (
    <Readout
      testID={testID}
      aria-live={active ? 'polite' : undefined}
      size={largest}
      weight="semiBold"
      read={(pump) => {
        const { text, color = pumpColors.displayText } = read(pump);
        return { text, color, size: figureSize(text, sizes.figureWidth, largest) };
      }}
    />
  );
}

/** Lights the row that the keys now act on. */
export function ActiveMark(): ReactElement {
  return <View style={styles.mark} />;
}

const styles = StyleSheet.create({
  row: { flex: 1, maxHeight: 52 },
  activeRow: { flex: ACTIVE_SHARE, maxHeight: 52 * ACTIVE_SHARE },
  mark: {
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    borderLeftWidth: 4,
    borderColor: pumpColors.displayActive,
    backgroundColor: pumpColors.displayField,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
});
