import { SMALLEST_TEXT } from '@/components/pump/PumpText';

import { useLayout } from '../useLayout';

/** Type sizes and the heights of the display's bands. */
interface DisplayType {
  small: number;
  body: number;
  title: number;
  figure: number;
  activeFigure: number;
  /** The margin at each side. */
  inset: number;
  /** The status line and the alarm banner. */
  bandHeight: number;
  titleHeight: number;
}

export function useDisplayType(): DisplayType {
  const { width, height } = useLayout().display;
  const scale = Math.min(1.25, Math.max(0.78, Math.min(width / 410, height / 285)));
  const scaled = (size: number): number => Math.round(size * scale);
  return {
    small: Math.max(SMALLEST_TEXT, scaled(14)),
    body: scaled(16),
    title: scaled(19),
    figure: scaled(24),
    activeFigure: scaled(40),
    inset: scaled(12),
    bandHeight: scaled(28),
    titleHeight: scaled(38),
  };
}
