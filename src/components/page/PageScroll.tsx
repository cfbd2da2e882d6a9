import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { READING_WIDTH, space } from '../theme';

interface PageScrollProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEnabled'> {
  children: ReactNode;
  maxWidth?: number;
  ref?: Ref<ScrollView>;
}

/** A centred column of sections that scrolls, by keyboard too. */
export function PageScroll({
  children,
  maxWidth = READING_WIDTH,
  ...scrolling
}: PageScrollProps): ReactElement {
  return (
    <ScrollView
      {...scrolling}
      scrollEventThrottle={16}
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
