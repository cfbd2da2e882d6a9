import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../theme';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  done: number;
}

export function ProgressBar({ label, done }: ProgressBarProps): ReactElement {
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text tone="quiet">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  track: { height: 8, overflow: 'hidden', backgroundColor: colors.line, borderRadius: radius.pill },
  fill: { height: '100%', minWidth: 8, backgroundColor: colors.brand },
});
