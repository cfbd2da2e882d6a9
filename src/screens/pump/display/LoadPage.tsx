import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from '@/components/pump/pumpColors';
import { PumpText } from '@/components/pump/PumpText';
import { radius } from '@/components/theme';
import { useTranslator } from '@/services/i18n/hooks';
import { pumpMessages } from '@/services/i18n/messages/pump';
import type { Slot } from '@/services/pump/slots';

import { useModule } from '../useDerived';
import { Band } from './Band';
import { ActiveMark } from './FigureRow';
import { PageTitle } from './PageTitle';
import { useDisplayType } from './useDisplayType';

export function LoadPage({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(pumpMessages);
  const type = useModule(slot, (module) => module.type);
  const doorOpen = useModule(slot, (module) => module.doorOpen);
  const current = doorOpen ? 2 : 1;
  return (
    <>
      <PageTitle slot={slot} title={t(`load.${type}`)} />
      <LoadStep number={1} current={current} label={t('openDoor')} />
      <LoadStep number={2} current={current} label={t('closeDoor')} />
    </>
  );
}

interface LoadStepProps {
  number: number;
  current: number;
  label: string;
}

function LoadStep({ number, current, label }: LoadStepProps): ReactElement {
  const { body, title } = useDisplayType();
  const color = number === current ? pumpColors.displayText : pumpColors.displayQuiet;
  return (
    <Band style={styles.step}>
      {number === current && <ActiveMark />}
      <View style={[styles.ring, { borderColor: color }]}>
        {number < current ? (
          <Check size={body} color={color} />
        ) : (
          <PumpText size={body} weight="semiBold" color={color}>
            {number}
          </PumpText>
        )}
      </View>
      <PumpText size={title} weight="medium" color={color}>
        {label}
      </PumpText>
    </Band>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, maxHeight: 64, columnGap: 12 },
  ring: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
