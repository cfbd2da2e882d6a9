import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PumpText } from '@/components/pump/PumpText';
import { colors } from '@/components/theme';
import { usePracticeKey } from '@/screens/practice/usePracticeKey';
import { useTranslator } from '@/services/i18n/hooks';
import { pumpMessages } from '@/services/i18n/messages/pump';
import { attachedModules } from '@/services/pump/pumpState';
import { usePump } from '@/services/runtime/hooks';

import { useAttachedSlots } from '../useDerived';
import { InfusionDetail, InfusionSummary } from './InfusionViews';
import { useDisplayType } from './useDisplayType';

/** One infusion in full, or a line for each of several. */
export function HomePage(): ReactElement {
  const slots = usePump(
    useShallow((pump) => attachedModules(pump).flatMap((each) => (each.infusion ? each.slot : []))),
  );
  const [first] = slots;
  if (!first) return <Idle />;
  if (slots.length === 1) return <InfusionDetail slot={first} />;
  return (
    <>
      {slots.map((slot) => (
        <InfusionSummary key={slot} slot={slot} />
      ))}
    </>
  );
}

function Idle(): ReactElement {
  const t = useTranslator(pumpMessages);
  const { activeFigure, body } = useDisplayType();
  const hasModule = useAttachedSlots().length > 0;
  const offersPractice = usePracticeKey()?.id === 'practice';
  return (
    <View style={styles.idle}>
      {hasModule && (
        <PumpText centered size={activeFigure} weight="semiBold">
          {t('ready')}
        </PumpText>
      )}
      <PumpText centered size={body} color={colors.displayQuiet}>
        {t(hasModule ? 'noInfusion' : 'noModule')}
      </PumpText>
      {offersPractice && (
        <PumpText centered size={body}>
          {t('tryPractice')}
        </PumpText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ idle: { flex: 1, justifyContent: 'center', gap: 4 } });
