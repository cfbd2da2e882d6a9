import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from './pumpColors';

const PINS = [0, 1, 2, 3, 4];

interface ConnectorProps {
  side: 'left' | 'right';
  /** The gap that it spans to touch the device. */
  reach: number;
}

/** Marks where another module would go. */
export function Connector({ side, reach }: ConnectorProps): ReactElement {
  const against = side === 'left' ? { marginRight: -reach } : { marginLeft: -reach };
  return (
    <View style={[styles.socket, styles[side], against]}>
      {PINS.map((pin) => (
        <View key={pin} style={styles.pin} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  socket: { gap: 10, padding: 3, paddingVertical: 16, backgroundColor: pumpColors.groove },
  left: { borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  right: { borderTopRightRadius: 8, borderBottomRightRadius: 8 },
  pin: { width: 6, height: 4, borderRadius: 2, backgroundColor: pumpColors.room },
});
