import { useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { WIDE_LAYOUT } from '@/components/theme';

export const COLUMNS = [
  'waitFor',
  'offsetSec',
  'moduleSlot',
  'event',
  'power',
  'clockSpeed',
  'cue',
] as const;
export type Column = (typeof COLUMNS)[number];

/** From this width a step's cue and buttons fit on the line of its other cells. */
const ONE_LINE = 1140;

/** Each column's least width, and its share of the room that is left over. */
type Sizes = Record<Column, [number, number]>;

const IN_GRID: Sizes = {
  waitFor: [116, 1],
  offsetSec: [84, 0],
  moduleSlot: [56, 0],
  event: [140, 1],
  power: [88, 0],
  clockSpeed: [80, 0],
  cue: [180, 5],
};

const IN_CARD: Sizes = {
  waitFor: [170, 1],
  offsetSec: [96, 0],
  moduleSlot: [72, 0],
  event: [170, 1],
  power: [120, 1],
  clockSpeed: [120, 1],
  cue: [260, 1],
};

export interface GridLayout {
  kind: 'oneLine' | 'twoLines' | 'cards';
  cells: Record<Column, ViewStyle>;
}

export function useGridLayout(textScale: number): GridLayout {
  const { width } = useWindowDimensions();
  const isGrid = width >= WIDE_LAYOUT * textScale;
  const fitsOneLine = width >= ONE_LINE * textScale;
  return useMemo(() => {
    const styles = COLUMNS.map((column) => {
      const [least, flexGrow] = (isGrid ? IN_GRID : IN_CARD)[column];
      return [column, { flexBasis: least * textScale, flexGrow, flexShrink: 1 }];
    });
    const lines = fitsOneLine ? 'oneLine' : 'twoLines';
    return { kind: isGrid ? lines : 'cards', cells: Object.fromEntries(styles) };
  }, [textScale, isGrid, fitsOneLine]);
}
