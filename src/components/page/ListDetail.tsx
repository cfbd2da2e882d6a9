import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { useWideLayout } from './useWideLayout';

interface ListDetailProps {
  list: ReactNode;
  /** Null while no row is chosen. */
  detail: ReactNode;
  /** Fills the detail's place on a wide screen while no row is chosen. */
  placeholder: ReactNode;
}

/** Side by side on a tablet, and one at a time on a phone. Turning the device keeps both. */
export function ListDetail({ list, detail, placeholder }: ListDetailProps): ReactElement {
  const isWide = useWideLayout();
  const narrowList = detail ? styles.hidden : styles.pane;
  return (
    <View style={styles.panes}>
      <View style={[styles.list, isWide ? styles.sideList : narrowList]}>{list}</View>
      {isWide || detail ? <View style={styles.pane}>{detail || placeholder}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  list: { backgroundColor: colors.surface },
  sideList: { width: '42%', maxWidth: 420, borderRightColor: colors.line, borderRightWidth: 1 },
  hidden: { display: 'none' },
});
