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
  /** For rows that hold buttons, and so need more room. */
  inHalves?: boolean;
  /** For a detail that needs more than an upright tablet leaves it. */
  besideFrom?: number;
}

/** Side by side on a tablet, and one at a time on a phone. Turning the device keeps both. */
export function ListDetail({
  list,
  detail,
  placeholder,
  inHalves,
  besideFrom,
}: ListDetailProps): ReactElement {
  const isWide = useWideLayout(besideFrom);
  const sideList = [styles.sideList, inHalves && styles.half];
  const narrowList = detail ? styles.hidden : styles.pane;
  return (
    <View style={styles.panes}>
      <View style={[styles.list, isWide ? sideList : narrowList]}>{list}</View>
      {isWide || detail ? <View style={styles.pane}>{detail || placeholder}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  list: { backgroundColor: colors.surface },
  sideList: { width: '42%', maxWidth: 420, borderRightColor: colors.line, borderRightWidth: 1 },
  half: { width: '50%', maxWidth: 560 },
  hidden: { display: 'none' },
});
