import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWideLayout } from '@/components/page/useWideLayout';
import { space } from '@/components/theme';
import { SLOTS } from '@/services/pump/slots';

import type { LiveAction } from '../live/LiveActionSheet';
import { ChannelCard } from './ChannelCard';

const FOUR_ACROSS = 760;
const TWO_ACROSS = 520;

export function Channels({ onAction }: { onAction: (action: LiveAction) => void }): ReactElement {
  const isFourAcross = useWideLayout(FOUR_ACROSS);
  const isTwoAcross = useWideLayout(TWO_ACROSS);
  const width = [styles.whole, isTwoAcross && styles.half, isFourAcross && styles.quarter];
  return (
    <View style={styles.channels}>
      {SLOTS.map((slot) => (
        <ChannelCard key={slot} slot={slot} onAction={onAction} style={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  whole: { flexGrow: 1, flexBasis: '100%' },
  half: { flexBasis: '40%' },
  quarter: { flexBasis: '20%' },
});
