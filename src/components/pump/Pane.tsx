import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** Fills its parent. When a figure in it changes, a browser lays out and paints only the pane. */
export function Pane({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.pane, style]} />;
}

const styles = StyleSheet.create({
  pane: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    ...Platform.select({ web: { contain: 'strict' } }),
  },
});
