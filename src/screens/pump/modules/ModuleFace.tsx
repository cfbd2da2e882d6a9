import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { casing } from '@/components/pump/casing';
import { ChannelBadge } from '@/components/pump/ChannelBadge';
import { Touchable } from '@/components/pump/keys/Touchable';
import { lineHeightOf, PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { StatusLight } from '@/components/pump/StatusLight';
import { linesNeeded } from '@/components/pump/textFit';
import { colors } from '@/components/theme';
import { useFormat } from '@/services/i18n/hooks';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { clamp } from '../layout';
import { useCommands } from '../useCommands';
import { useLayout } from '../useLayout';
import { columnParts, HEAD_HEIGHT } from './columnParts';
import { RateFigure, VolumeInfused } from './ModuleFigures';
import { useChannelStatus, useShownProgram } from './useChannel';

/** A module's letter, light and screen. A tap on it selects the channel. */
export function ModuleFace({ slot }: { slot: Slot }): ReactElement {
  const format = useFormat();
  const { press } = useCommands();
  const { screenWidth, screenHeight, padding } = columnParts(useLayout().channel);
  const selected = usePump((pump) => pump.selected === slot);
  const { name, doseValue, doseUnit } = useShownProgram(slot);
  const { light, words, ink, ground } = useChannelStatus(slot);
  const margins = { paddingHorizontal: padding - 1 };
  const width = screenWidth - 2 * margins.paddingHorizontal;
  const size = clamp(Math.min(width / 10, screenHeight / 12.5), SMALLEST_TEXT, 15);
  const nameSize = linesNeeded(name, size + 1, width) > 2 ? SMALLEST_TEXT : size + 1;

  return (
    <Touchable
      testID={`module-${slot}`}
      onPress={() => press({ type: 'selectChannel', slot })}
      style={{ gap: padding }}
    >
      <View style={styles.head}>
        <ChannelBadge slot={slot} size={HEAD_HEIGHT} selected={selected} />
        <View style={styles.fill}>
          <StatusLight light={light} height={14} testID={`light-${slot}`} />
        </View>
      </View>
      <View style={[casing.screen, { height: screenHeight }]}>
        <View style={[styles.fill, margins, { paddingVertical: padding * 0.7 }]}>
          <PumpText size={nameSize} weight="semiBold" numberOfLines={2} style={styles.fill}>
            {name}
          </PumpText>
          <View style={styles.rate}>
            <RateFigure slot={slot} width={width - 2.8 * size} largest={screenHeight * 0.27} />
            <PumpText size={size} color={colors.displayQuiet}>
              mL/h
            </PumpText>
          </View>
          <PumpText size={size} style={{ minHeight: lineHeightOf(size) }}>
            {doseValue !== null && format.quantity(doseValue, doseUnit)}
          </PumpText>
          <VolumeInfused slot={slot} size={size} width={width} color={colors.displayQuiet} />
        </View>
        <View
          style={[
            styles.status,
            margins,
            { height: screenHeight / 5 + 2, backgroundColor: ground },
          ]}
        >
          <PumpText size={size} weight="semiBold" color={ink}>
            {words}
          </PumpText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  head: { height: HEAD_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },

  rate: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  status: { justifyContent: 'center' },
});
