import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import type { Drawing, Ink } from '@/services/debrief/chart/chart';

import { colors, fonts } from '../theme';

const INKS: Record<Ink | 'none', string> = {
  ink: colors.ink,
  quiet: colors.quietInk,
  grid: colors.line,
  band: colors.page,
  delivered: colors.brand,
  alarm: colors.alarm,
  astray: colors.alarmTint,
  none: 'none',
};

export const ChartDrawing = memo(function ChartDrawing({
  drawing,
}: {
  drawing: Drawing;
}): ReactElement {
  return (
    <Svg width={drawing.width} height={drawing.height} aria-hidden>
      {drawing.shapes.map(({ d, fill, stroke, strokeWidth, dash }, index) => (
        <Path
          key={index}
          d={d}
          fill={INKS[fill ?? 'none']}
          stroke={INKS[stroke ?? 'none']}
          strokeWidth={strokeWidth}
          strokeDasharray={dash}
        />
      ))}
      {drawing.captions.map(({ text, x, y, anchor, ink }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={INKS[ink]}
          fontFamily={fonts.medium}
          fontSize={12}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
