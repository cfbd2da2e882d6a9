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
  offset: () => number;
  scrollBy: (distance: number) => void;
  /** In the window's coordinates. */
  edges: () => Promise<Edges>;
}

function edgesOf(view: Pick<NativeMethods, 'measureInWindow'> | null | undefined): Promise<Edges> {
  return new Promise((resolve) => {
    if (!view) return resolve({ top: 0, bottom: 0 });
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/** A handle on the form's scroll view. Scrolling draws nothing again. */
export function createScroller(): Scroller {
  let view: ScrollView | null = null;
  let offset = 0;
  return {
    attach(attached) {
      view = attached;
    },
    onScroll({ nativeEvent }) {
      offset = nativeEvent.contentOffset.y;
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
