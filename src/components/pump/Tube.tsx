import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from './pumpColors';

export const TUBE_WIDTH = 4;

/** Tubing that runs down the middle of its parent, behind whatever follows it. */
export function Tube({ primed = true }: { primed?: boolean }): ReactElement {
  return <View style={[styles.tube, !primed && styles.dry]} />;
}

const styles = StyleSheet.create({
  tube: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: TUBE_WIDTH,
    marginLeft: -TUBE_WIDTH / 2,
    backgroundColor: pumpColors.tube,
  },
  dry: { backgroundColor: pumpColors.groove },
});
