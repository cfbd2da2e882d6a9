import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fonts, tabularFigures } from '../theme';

export interface PumpTextProps extends TextProps {
  ref?: Ref<Text>;
  size: number;
  weight?: keyof typeof fonts;
  color?: string;
  centered?: boolean;
}

export const SMALLEST_TEXT = 12;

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
      {...rest}
      style={[
        styles.text,
        weights[weight],
        centered && styles.centered,
        { color, fontSize: size, lineHeight: lineHeightOf(size) },
        style,
      ]}
    />
  );
}

const weights = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semiBold: { fontFamily: fonts.semiBold },
  bold: { fontFamily: fonts.bold },
});

const styles = StyleSheet.create({
  // Positioned text is a paint layer of its own in a browser, and each adds to every frame.
  text: { ...tabularFigures, position: 'static' },
  centered: { textAlign: 'center' },
});
