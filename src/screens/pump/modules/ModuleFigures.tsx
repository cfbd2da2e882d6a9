import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pane } from '@/components/pump/Pane';
import { figureSize, lineHeightOf, PumpText } from '@/components/pump/PumpText';
import { colors } from '@/components/theme';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { pumpMessages } from '@/services/i18n/messages/pump';
import { channelRate, isRunning } from '@/services/pump/module';
import type { Slot } from '@/services/pump/slots';
import { shownMl } from '@/services/pump/volume';

import { Readout } from '../Readout';
import { useModule } from '../useDerived';

interface RateFigureProps {
  slot: Slot;
  width: number;
  largest: number;
}

/** The rate, as large as fits. It is dim while nothing is pumped. */
export function RateFigure({ slot, width, largest }: RateFigureProps): ReactElement {
  const format = useFormat();
  const rateMlH = useModule(slot, ({ infusion }) => infusion && channelRate(infusion));
  const running = useModule(slot, isRunning);
  const text = rateMlH === null ? '–' : format.number(rateMlH);
  return (
    <PumpText
      testID={`module-${slot}-rate`}
      size={figureSize(text, width, Math.floor(largest))}
      weight="semiBold"
      color={running ? colors.displayText : colors.displayQuiet}
    >
      {text}
    </PumpText>
  );
}

interface VolumeInfusedProps {
  slot: Slot;
  size: number;
  width: number;
  color: string;
}

/** `1 234,5 mL infundidos`, in ems. */
const LONGEST_LINE = 10.2;

export function VolumeInfused({ slot, size, width, color }: VolumeInfusedProps): ReactElement {
  const t = useTranslator(pumpMessages);
  const format = useFormat();
  return (
    <View style={{ height: lineHeightOf(size) }}>
      <Pane>
        <PumpText size={size} color={color}>
          <Readout
            testID={`module-${slot}-volume`}
            size={size}
            color={color}
            read={({ modules }) => ({
              text: format.number(shownMl(modules[slot].infusion?.infused ?? 0)),
            })}
          />{' '}
          {t(width >= size * LONGEST_LINE ? 'infused' : 'infusedShort')}
        </PumpText>
      </Pane>
    </View>
  );
}
