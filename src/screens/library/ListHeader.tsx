import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/components/theme';

/** It scrolls away with the list, which leaves room for rows on a short screen. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    gap: space.sm,
    padding: space.md,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
});
