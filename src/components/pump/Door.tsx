import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gliding } from './Gliding';
import { pumpColors } from './pumpColors';

/** Seen from this many heights away, the open door stays clear of what is above and below it. */
const VIEWING_DISTANCE = 15;

interface DoorProps {
  open: boolean;
  height: number;
  children: ReactNode;
}

/** A clear door on a hinge at its left, over the bay that holds the set or the syringe. */
export function Door({ open, height, children }: DoorProps): ReactElement {
  const transform = [
    { perspective: height * VIEWING_DISTANCE },
    { rotateY: open ? '-74deg' : '0deg' },
  ];
  return (
    <View style={styles.bay}>
      {children}
      <Gliding durationMs={220} style={[styles.leaf, open && styles.edgeOn, { transform }]}>
        <View style={styles.latch} />
      </Gliding>
    </View>
  );
}

const styles = StyleSheet.create({
  bay: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: pumpColors.bay,
  },
  leaf: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
    transformOrigin: 'left',
    borderRadius: 9,
    borderWidth: 1,
    borderColor: pumpColors.edge,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
  },
  edgeOn: { borderColor: pumpColors.control, backgroundColor: 'rgba(255, 255, 255, 0.9)' },
  latch: {
    width: '9%',
    minWidth: 5,
    height: '40%',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: pumpColors.brand,
  },
});
