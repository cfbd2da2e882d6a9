import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme';
import { Gliding } from './Gliding';
import { pumpColors } from './pumpColors';

/** The wheel is at the top while the clamp is open, and rolls down to shut it. */
export function RollerClamp({ open, height }: { open: boolean; height: number }): ReactElement {
  const wheel = Math.round(height * 0.36);
  const translateY = open ? 0 : height - wheel - 8;
  return (
    <View style={[styles.body, { height, width: wheel + 8 }]}>
      <View style={styles.track} />
      <Gliding
        durationMs={140}
        style={[
          styles.wheel,
          !open && styles.shut,
          { width: wheel, height: wheel, transform: [{ translateY }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: pumpColors.control,
    backgroundColor: pumpColors.surface,
  },
  track: { position: 'absolute', top: 5, bottom: 5, width: 2, backgroundColor: pumpColors.groove },
  wheel: { borderRadius: radius.pill, backgroundColor: pumpColors.brand },
  shut: { backgroundColor: pumpColors.ink },
});
