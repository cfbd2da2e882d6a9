import type {
  NativeMethods,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import type { FaultMarker } from './fields/useFields';

/** Leaves room above a field for its label and for the heading of its group. */
const HEADROOM = 96;

export interface Edges {
  top: number;
  bottom: number;
}

export interface Scroller {
  attach: (view: ScrollView | null) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For when the form's height changes, which also moves what is in view. */
  onLayout: () => void;
  /** Returns the function that ends the watch. */
  watch: (onMoved: () => void) => () => void;
  offset: () => number;
  scrollBy: (distance: number) => void;
  /** In the window's coordinates. */
  edges: () => Promise<Edges>;
}

export type Measurable = Pick<NativeMethods, 'measureInWindow'>;

export function edgesOf(view: Measurable | null | undefined): Promise<Edges> {
  return new Promise((resolve) => {
    if (!view) return resolve({ top: 0, bottom: 0 });
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/** A handle on the form's scroll view. */
export function createScroller(): Scroller {
  let view: ScrollView | null = null;
  let offset = 0;
  const watchers = new Set<() => void>();
  const tellWatchers = (): void => watchers.forEach((onMoved) => onMoved());
  return {
    attach(attached) {
      view = attached;
    },
    onScroll({ nativeEvent }) {
      offset = nativeEvent.contentOffset.y;
      tellWatchers();
    },
    onLayout: tellWatchers,
    watch(onMoved) {
      watchers.add(onMoved);
      return () => void watchers.delete(onMoved);
    },
    offset: () => offset,
    scrollBy: (distance) => view?.scrollTo({ y: Math.max(0, offset + distance), animated: false }),
    edges: () => edgesOf(view?.getNativeScrollRef()),
  };
}

/** Gathers the fields that one refused save marks, and scrolls to the topmost, once. */
export function firstFaultFinder(scroller: Scroller): FaultMarker {
  const marked: NativeMethods[] = [];
  let isDone = false;

  async function showFirst(): Promise<void> {
    isDone = true;
    const [page, ...fields] = await Promise.all([scroller.edges(), ...marked.map(edgesOf)]);
    scroller.scrollBy(Math.min(...fields.map(({ top }) => top)) - page.top - HEADROOM);
  }

  return (field) => {
    if (!field || isDone) return;
    if (marked.length === 0) requestAnimationFrame(showFirst);
    marked.push(field);
  };
}
