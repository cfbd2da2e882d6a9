import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, tabularFigures, tones, typography } from '../theme';

export interface TextProps extends NativeTextProps {
  /** `title` and `heading` are headings of level 1 and 2 for a screen reader. */
  variant?: keyof typeof typography;
  tone?: keyof typeof inks;
}

const HEADINGS: Partial<Record<keyof typeof typography, object>> = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
};

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: TextProps): ReactElement {
  return (
    <NativeText
      {...HEADINGS[variant]}
      {...rest}
      style={[styles.text, variants[variant], inks[tone], style]}
    />
  );
}

const variants = StyleSheet.create(typography);

const inks = StyleSheet.create({
  ink: { color: colors.ink },
  quiet: { color: colors.quietInk },
  inverse: { color: colors.surface },
  neutral: { color: tones.neutral.ink },
  info: { color: tones.info.ink },
  success: { color: tones.success.ink },
  caution: { color: tones.caution.ink },
  danger: { color: tones.danger.ink },
});

const styles = StyleSheet.create({
  text: { ...tabularFigures, flexShrink: 1 },
});
