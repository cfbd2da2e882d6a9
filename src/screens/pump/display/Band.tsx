import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDisplayType } from './useDisplayType';

/** A line of the display, from edge to edge. */
export function Band({ style, ...view }: ViewProps): ReactElement {
  const { inset } = useDisplayType();
  return <View {...view} style={[bandStyles.band, { paddingHorizontal: inset }, style]} />;
}

export const bandStyles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  fill: { flex: 1 },
});
