import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/components/theme';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import type { Feedback } from '@/services/practice/feedbackSchema';
import {
  fieldsInWords,
  isAboutFigures,
  outcomeInWords,
  slipInWords,
  type FieldWords,
} from '@/services/reports/practiceFeedbackWords';
import { briefInWords, givensInWords } from '@/services/reports/practiceOrderWords';
import { keepUnits } from '@/utils/keepUnits';

import { VERDICT_TONES } from './verdictTones';
import { Working } from './Working';

export function FeedbackView({ feedback }: { feedback: Feedback }): ReactElement {
  const t = useTranslator(practiceFeedbackMessages);
  const locale = useLocale();
  const { brief, verdict, slips } = feedback;
  const fields = fieldsInWords(feedback, locale);
  const showsFigures = isAboutFigures(feedback);
  return (
    <>
      <View>
        <Text variant="strong">{keepUnits(briefInWords(brief, locale))}</Text>
        <Text variant="caption" tone="quiet">
          {keepUnits(givensInWords(brief, locale))}
        </Text>
      </View>
      <Banner tone={VERDICT_TONES[verdict]} message={keepUnits(outcomeInWords(feedback, locale))} />
      {slips
        .map((slip) => slipInWords(slip, locale))
        .map(({ title, tip }) => (
          <Banner key={title} tone="info" title={title} message={tip} />
        ))}
      {showsFigures && fields.length > 0 && (
        <View>
          <Text variant="heading">{t('fields')}</Text>
          {fields.map((field) => (
            <FieldRow key={field.label} {...field} />
          ))}
        </View>
      )}
      {showsFigures && brief.twist !== 'unsafe' && <Working brief={brief} />}
    </>
  );
}

function FieldRow({ label, typed, correction }: FieldWords): ReactElement {
  const t = useTranslator(practiceFeedbackMessages);
  const Mark = correction ? X : Check;
  return (
    <View accessible style={styles.field}>
      <View role="img" aria-label={t(correction ? 'fieldWrong' : 'fieldRight')}>
        <Mark size={20} strokeWidth={3} color={correction ? colors.alarm : colors.running} />
      </View>
      <Text tone="quiet" style={styles.label}>
        {label}
      </Text>
      <View style={styles.values}>
        <Text tone={correction ? 'danger' : 'ink'}>{keepUnits(typed)}</Text>
        {correction && <Text variant="strong">{keepUnits(correction)}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  label: { minWidth: 88, flexShrink: 0 },
  values: { flex: 1 },
});
