import { TOUCH_TARGET } from '@/components/theme';

import { clamp, type PumpLayout } from '../layout';

export const HEAD_HEIGHT = 22;

/** The sizes within one module's column, from its bags down to its clamp. */
interface ColumnParts {
  hangHeight: number;
  bodyHeight: number;
  padding: number;
  screenWidth: number;
  screenHeight: number;
  doorHeight: number;
}

export function columnParts({ width, height }: PumpLayout['channel']): ColumnParts {
  const hangHeight = clamp(height * 0.29, 146, 290);
  const bodyHeight = height - hangHeight - TOUCH_TARGET;
  const padding = clamp((width - 70) / 11, 5, 10);
  const screenHeight = clamp(Math.min(width + 8, height * 0.27), 148, 206);
  const doorHeight = bodyHeight - HEAD_HEIGHT - screenHeight - TOUCH_TARGET - 5 * padding;
  const screenWidth = width - 2 * padding;
  return { hangHeight, bodyHeight, padding, screenWidth, screenHeight, doorHeight };
}
