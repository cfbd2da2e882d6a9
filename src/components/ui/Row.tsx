import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../theme';

/** Buttons, chips or the words of a sentence, side by side. It wraps when they do not fit. */
export function Row({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
