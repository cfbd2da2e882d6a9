import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slot } from '@/services/pump/slots';

import { pumpColors } from './pumpColors';
import { PumpText, SMALLEST_TEXT } from './PumpText';

interface ChannelBadgeProps {
  slot: Slot;
  size: number;
  selected: boolean;
}

export function ChannelBadge({ slot, size, selected }: ChannelBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, selected && styles.selected, { width: size, height: size }]}>
      <PumpText size={Math.max(SMALLEST_TEXT, Math.round(size * 0.62))} weight="bold">
        {slot}
      </PumpText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: pumpColors.displayRule,
  },
  selected: { backgroundColor: pumpColors.brand },
});
