import { createStore, type StoreApi } from 'zustand';

import { edgesOf, type Measurable, type Scroller } from '../scroller';

/** Rows beyond each edge of the page that are ready before they are scrolled or tabbed to. */
const SPARE_ROWS = 2;
/** A grid this short is drawn whole. */
const FEW_ROWS = 12;

interface Span {
  first: number;
  last: number;
}

interface WindowState extends Span {
  focused: number | null;
}

/** Which rows of a long grid have their controls drawn. Every drawn row slows each key press. */
export interface RowWindow {
  store: StoreApi<WindowState>;
  attach: (grid: Measurable | null) => void;
  update: () => void;
}

const ALL_ROWS: Span = { first: 0, last: Infinity };

/** The rows that lie between two distances from the top of the first. */
export function rowsBetween(heights: readonly number[], top: number, bottom: number): Span {
  const span = { first: 0, last: -1 };
  let rowTop = 0;
  heights.forEach((height, index) => {
    if (rowTop + height <= top) span.first = index + 1;
    if (rowTop < bottom) span.last = index;
    rowTop += height;
  });
  return span;
}

export function isInWindow({ first, last, focused }: WindowState, index: number): boolean {
  const isByFocus = focused !== null && Math.abs(index - focused) <= 1;
  return isByFocus || (index >= first - SPARE_ROWS && index <= last + SPARE_ROWS);
}

export function createRowWindow(heights: () => number[], scroller: Scroller): RowWindow {
  const store = createStore<WindowState>(() => ({ ...ALL_ROWS, focused: null }));
  let grid: Measurable | null = null;
  return {
    store,
    attach(view) {
      grid = view;
    },
    async update() {
      if (heights().length <= FEW_ROWS) return store.setState(ALL_ROWS);
      const [page, { top }] = await Promise.all([scroller.edges(), edgesOf(grid)]);
      store.setState(rowsBetween(heights(), page.top - top, page.bottom - top));
    },
  };
}
