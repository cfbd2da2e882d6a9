import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { READING_WIDTH, space } from '../theme';

interface PageScrollProps {
  children: ReactNode;
  maxWidth?: number;
  ref?: Ref<ScrollView>;
}

/** A centred column of sections that scrolls, by keyboard too. */
export function PageScroll({
  children,
  maxWidth = READING_WIDTH,
  ref,
}: PageScrollProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.column, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1, outlineOffset: -2 },
  column: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: space.xl,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
});
