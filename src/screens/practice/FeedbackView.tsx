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
  outcomeInWords,
  slipInWords,
  type FieldWords,
} from '@/services/reports/practiceFeedbackWords';
import { answerInWords, briefInWords, givensInWords } from '@/services/reports/practiceOrderWords';

import { VERDICT_TONES } from './verdictTones';
import { Working } from './Working';

export function FeedbackView({ feedback }: { feedback: Feedback }): ReactElement {
  const t = useTranslator(practiceFeedbackMessages);
  const locale = useLocale();
  const { brief, verdict, slips } = feedback;
  const fields = fieldsInWords(feedback, locale);
  // An alarm is about the line, unless the learner changed the program too.
  const isAboutFigures = brief.skill !== 'alarms' || fields.some(({ correction }) => correction);
  return (
    <>
      <View>
        <Text variant="strong">{briefInWords(brief, locale)}</Text>
        <Text variant="caption" tone="quiet">
          {givensInWords(brief, locale)}
        </Text>
      </View>
      <Banner
        tone={VERDICT_TONES[verdict]}
        message={outcomeInWords(feedback, locale) || answerInWords(brief, locale)}
      />
      {slips
        .map((slip) => slipInWords(slip, locale))
        .map(({ title, tip }) => (
          <Banner key={title} tone="info" title={title} message={tip} />
        ))}
      {isAboutFigures && fields.length > 0 && (
        <View>
          <Text variant="heading">{t('fields')}</Text>
          {fields.map((field) => (
            <FieldRow key={field.label} {...field} />
          ))}
        </View>
      )}
      {isAboutFigures && brief.twist !== 'unsafe' && <Working brief={brief} />}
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
        <Text tone={correction ? 'danger' : 'ink'}>{typed}</Text>
        {correction && <Text variant="strong">{correction}</Text>}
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
