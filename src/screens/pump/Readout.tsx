import { useLayoutEffect, useReducer, useRef, type ReactElement } from 'react';
import { Platform, type Text as NativeText } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { lineHeightOf, PumpText, type PumpTextProps } from '@/components/pump/PumpText';
import type { PumpState } from '@/services/pump/pumpState';
import { usePump, useRuntime } from '@/services/runtime/hooks';

/** The size and the colour stand in for the props of the same names. */
interface Shown {
  text: string;
  size?: number;
  color?: string;
}

interface ReadoutProps extends Omit<PumpTextProps, 'children' | 'ref'> {
  read: (pump: PumpState) => Shown;
}

function RenderedReadout({ read, ...props }: ReadoutProps): ReactElement | null {
  const { text, ...look } = usePump(useShallow(read));
  if (!text) return null;
  return (
    <PumpText {...props} {...look}>
      {text}
    </PumpText>
  );
}

function write(element: HTMLElement, { text, size, color }: Shown, before?: Shown): void {
  const words = element.firstChild ?? element.appendChild(document.createTextNode(''));
  // A screen reader would say a live region again, even for the same words.
  if (words.nodeValue !== text) words.nodeValue = text;
  if (color && color !== before?.color) element.style.color = color;
  if (size && size !== before?.size) {
    element.style.fontSize = `${size}px`;
    element.style.lineHeight = `${lineHeightOf(size)}px`;
  }
}

/** React renders the element empty, and so never touches what is written into it. */
function WrittenReadout({ read, ...props }: ReadoutProps): ReactElement {
  const { store } = useRuntime().session;
  const element = useRef<NativeText & HTMLElement>(null);
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
  useLayoutEffect(() => {
    let shown: Shown | undefined;
    function update(): void {
      const next = read(store.getState().state.pump);
      if (element.current) write(element.current, next, shown);
      shown = next;
    }
    update();
    return store.subscribe(() => {
      try {
        update();
      } catch {
        // The session that called this must run on. If fresh props fail too, the screen reports it.
        renderAgain();
      }
    });
  });
  return <PumpText {...props} ref={element} />;
}

/**
 * Text that follows each digit or tick. In a browser it is written straight into the page, since
 * even React's smallest render there costs more than the pump's own work for a key.
 */
export const Readout = Platform.OS === 'web' ? WrittenReadout : RenderedReadout;
