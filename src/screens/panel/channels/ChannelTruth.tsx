import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWideLayout } from '@/components/page/useWideLayout';
import type { Tone } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { channelNow, type ChannelNow } from '@/services/debrief/channelNow';
import type { Standing } from '@/services/debrief/courses';
import {
  labelInWords,
  prescribedDoseInWords,
  prescriptionInWords,
} from '@/services/i18n/clinicalWords';
import { formatter } from '@/services/i18n/format';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import type { Locale } from '@/services/i18n/locale';
import { panelMessages } from '@/services/i18n/messages/panel';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';
import { keepUnits } from '@/utils/keepUnits';

const TONE_OF_STANDING: Record<Standing, Tone> = {
  right: 'success',
  high: 'danger',
  low: 'danger',
  wrongDrug: 'danger',
  none: 'caution',
};

function flowInWords({ delivered, label, flowMlH }: ChannelNow, locale: Locale): string {
  if (delivered) return prescribedDoseInWords(delivered, locale);
  return `${labelInWords(label, locale)} · ${formatter(locale).quantity(flowMlH, 'mL/h')}`;
}

/** Ordered against delivered, which the learner never sees. */
export function ChannelTruth({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(panelMessages);
  const locale = useLocale();
  const isAligned = useWideLayout();
  const now = channelNow(
    usePump((pump) => pump),
    slot,
  );
  const { ordered, standing, flowMlH } = now;
  const tone = standing ? TONE_OF_STANDING[standing] : 'quiet';

  return (
    <View style={[styles.truth, isAligned && styles.aligned]}>
      <Text variant="small" tone="quiet">
        {t('ordered')}
      </Text>
      <Text variant="caption">
        {ordered ? keepUnits(prescriptionInWords(ordered, locale)) : t('noOrder')}
      </Text>
      <Text variant="small" tone={tone} style={styles.second}>
        {t(`delivered.${standing ?? 'none'}`)}
      </Text>
      <Text variant="caption">
        {flowMlH > 0 ? keepUnits(flowInWords(now, locale)) : t('nothing')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  truth: { paddingHorizontal: 2 },
  aligned: { minHeight: 90 },
  second: { marginTop: 4 },
});
