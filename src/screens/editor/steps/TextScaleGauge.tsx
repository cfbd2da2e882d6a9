import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '@/components/theme';
import { Text } from '@/components/ui/Text';

const DIGITS = '0000000000';
/** A tabular figure of IBM Plex Sans is 0.6 em wide. */
const USUAL_WIDTH = DIGITS.length * 0.6 * typography.body.fontSize;

/** Measures how much larger than usual text is drawn. A browser never reports that. */
export function TextScaleGauge({ onScale }: { onScale: (scale: number) => void }): ReactElement {
  const report = (width: number): void =>
    onScale(Math.max(1, Math.round((4 * width) / USUAL_WIDTH) / 4));
  return (
    <Text
      aria-hidden
      style={styles.unseen}
      onLayout={({ nativeEvent }) => report(nativeEvent.layout.width)}
    >
      {DIGITS}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
