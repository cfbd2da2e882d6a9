import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { space } from '@/components/theme';
import { Text } from '@/components/ui/Text';

import type { GridLayout } from './gridLayout';
import { isInWindow } from './rowWindow';
import type { RowProps } from './StepCell';

interface WindowedRowProps extends RowProps {
  name: string;
  alwaysDrawn: boolean;
  children: ReactNode;
}

/** Far out of view, a row is only its name at its own height, which a screen reader can move to. */
export function WindowedRow(props: WindowedRowProps): ReactElement {
  const { index, grid, layout, name, alwaysDrawn, children } = props;
  const [measured, setMeasured] = useState<{ layout: GridLayout; height: number }>();
  const isNear = useStore(grid.window.store, (state) => isInWindow(state, index));
  const isHeld = useStore(grid.drag.store, ({ drag }) => drag?.from === index);

  if (measured?.layout === layout && !isNear && !isHeld && !alwaysDrawn) {
    return (
      <Text tone="quiet" style={[styles.name, { height: measured.height }]}>
        {name}
      </Text>
    );
  }
  return (
    <View
      style={styles.drawn}
      onLayout={({ nativeEvent }) => setMeasured({ layout, height: nativeEvent.layout.height })}
      onFocus={() => grid.window.store.setState({ focused: index })}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // As layers of their own, the other rows cost a browser little when one of them changes.
  drawn: { width: '100%', ...Platform.select({ web: { willChange: 'transform' } }) },
  name: { padding: space.lg },
});
