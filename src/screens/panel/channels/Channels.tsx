import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useWideLayout } from '@/components/page/useWideLayout';
import { space } from '@/components/theme';
import { SLOTS } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import type { LiveAction } from '../live/LiveActionSheet';
import { ChannelCard } from './ChannelCard';

/** How many alarm keys stand in a row, by the number of cards that share a tablet's width. */
const KEYS_ACROSS: Record<number, number> = { 1: 5, 2: 3 };
const FEWEST_KEYS_ACROSS = 2;
const PHONE_KEYS_ACROSS = 4;

/** The attached modules share the width, and the free slots share one narrow column. */
export function Channels({ onAction }: { onAction: (action: LiveAction) => void }): ReactElement {
  const isTablet = useWideLayout();
  const attached = usePump(
    useShallow(({ modules }) => SLOTS.filter((slot) => modules[slot].attached)),
  );
  const free = SLOTS.filter((slot) => !attached.includes(slot));
  const tabletKeys = KEYS_ACROSS[attached.length] ?? FEWEST_KEYS_ACROSS;
  const card = { onAction, keysAcross: isTablet ? tabletKeys : PHONE_KEYS_ACROSS };

  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      {attached.map((slot) => (
        <ChannelCard key={slot} {...card} slot={slot} style={isTablet && styles.share} />
      ))}
      {free.length > 0 && (
        <View style={[styles.stack, isTablet && styles.freeColumn]}>
          {free.map((slot) => (
            <ChannelCard key={slot} {...card} slot={slot} style={styles.free} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row' },
  share: { flex: 1 },
  freeColumn: { width: '24%' },
  free: { flexGrow: 1 },
});
