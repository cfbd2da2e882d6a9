import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '../theme';

interface CardProps extends ViewProps {
  /** No padding, for list rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ flush = false, style, ...rest }: CardProps): ReactElement {
  return <View {...rest} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  padded: { padding: space.lg, gap: space.lg },
  flush: { overflow: 'hidden' },
});
