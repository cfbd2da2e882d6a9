import { createStore, type StoreApi } from 'zustand';

import { sumOf } from '@/utils/sumOf';

import type { Edges, Scroller } from '../scroller';

/** A finger this near the top or the bottom of the page scrolls it, faster the nearer it is. */
const EDGE = 64;
const MOST_SCROLL_A_FRAME = 18;

export interface Drag {
  from: number;
  /** Where the row would land if it were let go now. */
  to: number;
  distance: number;
  height: number;
}

export interface RowDrag {
  store: StoreApi<{ drag: Drag | null }>;
  /** A finger's place is in the window's coordinates. */
  pickUp: (from: number, fingerY: number) => void;
  moveTo: (fingerY: number) => void;
  letGo: (dropped: boolean) => void;
}

interface Rows {
  heights: () => number[];
  move: (from: number, to: number) => void;
}

/** A dragged row passes a neighbour once it covers half of it. */
export function landingIndex(heights: readonly number[], from: number, distance: number): number {
  const passed = distance > 0 ? heights.slice(from + 1) : heights.slice(0, from).reverse();
  let left = Math.abs(distance);
  let index = from;
  for (const height of passed) {
    if (left <= height / 2) break;
    left -= height;
    index += Math.sign(distance);
  }
  return index;
}

/** How far a row is drawn from its place: it follows the finger, or makes way. */
export function shiftOf(drag: Drag | null, index: number): number {
  if (!drag) return 0;
  const { from, to, distance, height } = drag;
  if (index === from) return distance;
  if (index > from && index <= to) return -height;
  return index < from && index >= to ? height : 0;
}

function edgeScroll(fingerY: number, { top, bottom }: Edges): number {
  const depth = Math.max(0, fingerY - (bottom - EDGE)) - Math.max(0, top + EDGE - fingerY);
  return Math.max(-1, Math.min(1, depth / EDGE)) * MOST_SCROLL_A_FRAME;
}

export function createRowDrag(rows: Rows, scroller: Scroller): RowDrag {
  const store = createStore<{ drag: Drag | null }>(() => ({ drag: null }));
  let grip: { from: number; startY: number; heights: number[] } | null = null;
  let fingerY = 0;

  function follow(): void {
    if (!grip) return;
    const { from, startY, heights } = grip;
    const sum = (part: number[]): number => sumOf(part, (height) => height);
    const pulled = fingerY + scroller.offset() - startY;
    // Kept inside the grid: beyond it, the row would lengthen the page and scroll it for ever.
    const lowest = sum(heights.slice(from + 1));
    const distance = Math.max(-sum(heights.slice(0, from)), Math.min(lowest, pulled));
    const to = landingIndex(heights, from, distance);
    store.setState({ drag: { from, to, distance, height: heights[from] ?? 0 } });
  }

  async function scrollWhileHeld(): Promise<void> {
    const held = grip;
    const edges = await scroller.edges();
    while (grip === held) {
      const distance = edgeScroll(fingerY, edges);
      if (distance !== 0) scroller.scrollBy(distance);
      follow();
      await new Promise(requestAnimationFrame);
    }
  }

  return {
    store,
    pickUp(from, y) {
      fingerY = y;
      grip = { from, startY: y + scroller.offset(), heights: rows.heights() };
      void scrollWhileHeld();
    },
    moveTo(y) {
      fingerY = y;
      follow();
    },
    letGo(dropped) {
      const { drag } = store.getState();
      grip = null;
      store.setState({ drag: null });
      if (dropped && drag && drag.to !== drag.from) rows.move(drag.from, drag.to);
    },
  };
}
