import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts, tabularFigures } from '../theme';

interface PumpTextProps extends TextProps {
  size: number;
  weight?: keyof typeof fonts;
  color?: string;
  centered?: boolean;
}

export const SMALLEST_TEXT = 12;

/** Without it a browser works out the direction of the text again at each change. */
const LEFT_TO_RIGHT = Platform.select({ web: { dir: 'ltr' } });

export function lineHeightOf(size: number): number {
  return Math.round(size * 1.22);
}

/** The largest size, up to `largest`, at which a figure fits a width. Its digits are tabular. */
export function figureSize(figure: string, width: number, largest: number): number {
  const digits = figure.replace(/\D/g, '').length;
  const ems = digits * 0.61 + (figure.length - digits) * 0.35;
  return Math.max(SMALLEST_TEXT, Math.min(largest, Math.floor(width / ems)));
}

/** Text on the device itself. Like the print on a real pump, it keeps its size. */
export function PumpText({
  size,
  weight = 'regular',
  color = colors.displayText,
  centered = false,
  style,
  ...rest
}: PumpTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      {...LEFT_TO_RIGHT}
      {...rest}
      style={[
        weights[weight],
        centered && styles.centered,
        { color, fontSize: size, lineHeight: lineHeightOf(size) },
        style,
      ]}
    />
  );
}

const weights = StyleSheet.create({
  regular: { ...tabularFigures, fontFamily: fonts.regular },
  medium: { ...tabularFigures, fontFamily: fonts.medium },
  semiBold: { ...tabularFigures, fontFamily: fonts.semiBold },
  bold: { ...tabularFigures, fontFamily: fonts.bold },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
