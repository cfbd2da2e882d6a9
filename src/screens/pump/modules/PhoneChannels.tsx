import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { casing } from '@/components/pump/casing';
import { Touchable } from '@/components/pump/keys/Touchable';
import { pumpColors } from '@/components/pump/pumpColors';
import { PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { StatusLight } from '@/components/pump/StatusLight';
import { OrderCard } from '@/screens/practice/lateParts';
import { SLOTS, type Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { clamp } from '../layout';
import { useCommands } from '../useCommands';
import { useAttachedSlots } from '../useDerived';
import { useLayout } from '../useLayout';
import { ModuleCard } from './ModuleCard';
import { RateFigure } from './ModuleFigures';
import { useChannelStatus } from './useChannel';

/** A tab for each slot, and the selected module in full. */
export function PhoneChannels(): ReactElement {
  const { arrangement, channel, gap, order } = useLayout();
  const attached = useAttachedSlots();
  const selected = usePump((pump) => pump.selected);
  const shown = selected ?? attached[0];
  const tabRows = arrangement === 'phoneTurned' ? 2 : 1;
  const extraHeight = order?.extraHeight ?? 0;
  const tab = {
    width: Math.floor((channel.width + gap) / (SLOTS.length / tabRows) - gap),
    height: clamp(((channel.height - extraHeight) * 0.46) / tabRows ** 1.5, 48, 60) + extraHeight,
  };
  const cardHeight = channel.height - tabRows * (tab.height + gap);
  return (
    <View style={{ gap }}>
      <View style={[styles.tabs, { rowGap: gap }]}>
        {SLOTS.map((slot) =>
          attached.includes(slot) ? (
            <ChannelTab key={slot} slot={slot} selected={slot === selected} {...tab} />
          ) : (
            extraHeight === 0 && <View key={slot} style={[styles.free, tab]} />
          ),
        )}
        {extraHeight > 0 && (
          <OrderCard width={channel.width - tab.width - gap} height={tab.height} />
        )}
      </View>
      {shown && <ModuleCard key={shown} slot={shown} width={channel.width} height={cardHeight} />}
    </View>
  );
}

interface ChannelTabProps {
  slot: Slot;
  selected: boolean;
  width: number;
  height: number;
}

function ChannelTab({ slot, selected, width, height }: ChannelTabProps): ReactElement {
  const { press } = useCommands();
  const { light, briefWords, ink, ground } = useChannelStatus(slot);
  return (
    <Touchable
      testID={`module-${slot}`}
      onPress={() => press({ type: 'selectChannel', slot })}
      style={[casing.shell, selected && casing.selected, styles.tab, { width, height }]}
    >
      <View style={styles.light}>
        <StatusLight light={light} height={Math.floor(height / 10)} testID={`light-${slot}`} />
      </View>
      <View style={[casing.screen, styles.screen]}>
        <View style={styles.reading}>
          <PumpText size={14} weight="bold">
            {slot}
          </PumpText>
          <RateFigure slot={slot} width={width - 28} largest={(height - 28) * 0.75} />
        </View>
        <PumpText
          centered
          size={SMALLEST_TEXT}
          weight="medium"
          color={ink}
          style={{ backgroundColor: ground }}
        >
          {briefWords}
        </PumpText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tab: { gap: 2, padding: 2, paddingTop: 3, borderRadius: 9 },
  light: { paddingHorizontal: 4 },
  screen: { flex: 1, borderRadius: 7 },
  reading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 5,
  },
  free: { borderRadius: 9, borderWidth: 1, borderStyle: 'dashed', borderColor: pumpColors.edge },
});
