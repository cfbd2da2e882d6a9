import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../theme';

interface FieldRowProps {
  children: ReactNode;
  /** A field moves to the next line before it gets narrower than this. */
  minWidth?: number;
}

/** Fields side by side, at equal widths. */
export function FieldRow({ children, minWidth = 140 }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const slot = [styles.slot, { flexBasis: minWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={slot}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  slot: { flexGrow: 1, flexShrink: 1 },
});
