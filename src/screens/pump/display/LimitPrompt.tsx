import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/pump/Announcement';
import { PumpText } from '@/components/pump/PumpText';
import { colors } from '@/components/theme';
import { breachInWords } from '@/services/i18n/clinicalWords';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { pumpMessages } from '@/services/i18n/messages/pump';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { useLayout } from '../useLayout';
import { DrugTitle } from './PageTitle';
import { useDisplayType } from './useDisplayType';

const HEIGHT_FOR_ICON = 270;

/** The question that a value beyond a soft limit raises. */
export function LimitPrompt({ slot }: { slot: Slot }): ReactElement | null {
  const t = useTranslator(pumpMessages);
  const format = useFormat();
  const locale = useLocale();
  const type = useDisplayType();
  const { display } = useLayout();
  const drug = usePump((pump) => pump.draft?.drug ?? null);
  const breach = usePump((pump) => pump.draft?.prompt?.breach);
  useAnnouncement(breach ? breachInWords(breach, 'soft', locale) : '');
  if (!breach) return null;

  const { side, unit, value, limit } = breach;
  return (
    <>
      <DrugTitle slot={slot} drug={drug} />
      <View role="alert" style={[styles.card, { marginHorizontal: type.inset }]}>
        {display.height >= HEIGHT_FOR_ICON && <TriangleAlert size={32} color={colors.caution} />}
        <PumpText centered size={type.body + 1} weight="semiBold" color={colors.caution}>
          {t(`prompt.${unit === 'minutes' ? 'duration' : 'dose'}.${side}`)}
        </PumpText>
        <PumpText centered size={type.figure} weight="semiBold">
          {format.quantity(value, unit)}
        </PumpText>
        <PumpText centered size={type.body} color={colors.displayQuiet}>
          {t(`limit.${side}`, { limit: format.quantity(limit, unit) })}
        </PumpText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginBottom: 8,
    paddingHorizontal: 8,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.caution,
  },
});
