import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DialogBody } from '@/components/overlay/DialogBody';
import { Text } from '@/components/ui/Text';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { practiceMessages } from '@/services/i18n/messages/practice';
import type { Brief } from '@/services/practice/brief';
import {
  briefInWords,
  patientInWords,
  supplyHint,
  usualInWords,
} from '@/services/reports/practiceOrderWords';
import { usePracticeView } from '@/services/runtime/hooks';
import { useDeskState, usePracticeDesk } from '@/services/runtime/practice/usePractice';
import { keepUnits } from '@/utils/keepUnits';

/** The order in type that follows the device's text size, and the way out of one that is too hard. */
export function OrderInFull({ brief }: { brief: Brief }): ReactElement {
  const t = useTranslator(practiceMessages);
  const locale = useLocale();
  const desk = usePracticeDesk();
  const isOpen = usePracticeView((view) => view.page === 'order');
  const answerKey = usePracticeView((view) => view.answerKey?.id);
  const isSetWork = useDeskState(({ task }) => task !== null && 'code' in task.origin);
  const canSkip = isOpen && brief.skill !== 'first';
  const usual = usualInWords(brief, locale);
  const skip = { label: t(isSetWork ? 'skipOrder' : 'showAnswer'), onPress: desk.skip };
  return (
    <DialogBody readOnly actions={canSkip ? [skip] : undefined}>
      <View>
        <Text variant="heading">{keepUnits(briefInWords(brief, locale))}</Text>
        <Text>{patientInWords(brief, locale)}</Text>
        <Text>{supplyHint(brief, locale)}</Text>
      </View>
      {usual && <Text>{keepUnits(usual)}</Text>}
      {answerKey && (
        <Text tone="info">{t(answerKey === 'noError' ? 'errorHint' : 'questionHint')}</Text>
      )}
      {canSkip && (
        <Text variant="caption" tone="quiet">
          {t('skipCounts')}
        </Text>
      )}
    </DialogBody>
  );
}
