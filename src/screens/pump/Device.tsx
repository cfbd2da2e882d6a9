import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Connector } from '@/components/pump/Connector';
import { pumpColors } from '@/components/pump/pumpColors';
import { radius } from '@/components/theme';
import { OrderCard } from '@/screens/practice/lateParts';
import { SLOTS, type Slot } from '@/services/pump/slots';

import { ChannelColumn } from './modules/ChannelColumn';
import { columnParts } from './modules/columnParts';
import { PhoneChannels } from './modules/PhoneChannels';
import { Unit } from './unit/Unit';
import { useAttachedSlots } from './useDerived';
import { useLayout } from './useLayout';

const ORDER_WIDTH = 340;

/** The unit and its modules, arranged for the screen. */
export function Device(): ReactElement {
  const { arrangement, isPhone, gap, channel } = useLayout();
  // At launch the modules follow the unit into the room kept for them, so that its keys work sooner.
  const drawn = useDeferredValue(true, false);
  const flanked = arrangement === 'flanked';
  const inRow = flanked || arrangement === 'phoneTurned';
  return (
    <View style={[styles.device, inRow && styles.row, arrangement !== 'stacked' && { gap }]}>
      {!isPhone && <View style={styles.rail} />}
      {isPhone ? (
        <View style={channel}>{drawn && <PhoneChannels />}</View>
      ) : (
        <Bank
          slots={flanked ? ['A', 'B'] : SLOTS}
          freeSide={flanked ? 'left' : 'right'}
          drawn={drawn}
        />
      )}
      <Unit />
      {flanked && <Bank slots={['C', 'D']} freeSide="right" drawn={drawn} />}
    </View>
  );
}

interface BankProps {
  slots: readonly Slot[];
  freeSide: 'left' | 'right';
  drawn: boolean;
}

function Bank({ slots, freeSide, drawn }: BankProps): ReactElement {
  const { channel, gap, order } = useLayout();
  const attached = useAttachedSlots().filter((slot) => slots.includes(slot));
  const { hangHeight, bodyHeight } = columnParts(channel);
  const connector = attached.length < slots.length && (
    <View style={[styles.free, { marginTop: hangHeight, height: bodyHeight }]}>
      <Connector side={freeSide} reach={gap} />
    </View>
  );
  return (
    <View style={[styles.row, { gap, height: channel.height }]}>
      {freeSide === 'left' && connector}
      {attached.map((slot) => (
        <View key={slot} style={{ width: channel.width }}>
          {drawn && <ChannelColumn slot={slot} />}
        </View>
      ))}
      {freeSide === 'right' && connector}
      {freeSide === 'right' && order && (
        <View style={styles.order}>
          <OrderCard width={ORDER_WIDTH} height={bodyHeight} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  device: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  rail: {
    position: 'absolute',
    top: 2,
    left: 0,
    right: 0,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: pumpColors.edge,
  },
  order: { justifyContent: 'center', marginLeft: 12 },
  free: { justifyContent: 'center' },
});
