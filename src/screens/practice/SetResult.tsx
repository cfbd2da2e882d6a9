import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { DialogBody } from '@/components/overlay/DialogBody';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { PrintButtons } from '@/screens/files/PrintButtons';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import { setWorkMessages } from '@/services/i18n/messages/setWork';
import type { SetRecord } from '@/services/practice/progress';
import { briefInWords } from '@/services/reports/practiceOrderWords';
import { setByline, setResultHtml, setScoreInWords } from '@/services/reports/setResultPage';
import { usePracticeDesk } from '@/services/runtime/practice/usePractice';
import { keepUnits } from '@/utils/keepUnits';

import { VERDICT_TONES } from './verdictTones';

const LONGEST_NAME = 60;

interface SetResultProps {
  set: SetRecord;
  name: string;
  onName: (name: string) => void;
}

export function SetResult({ set, name, onName }: SetResultProps): ReactElement {
  const t = useTranslator(setWorkMessages);
  const feedbackText = useTranslator(practiceFeedbackMessages);
  const locale = useLocale();
  const desk = usePracticeDesk();
  return (
    <DialogBody>
      <View>
        <Text variant="figure">{setScoreInWords(set, locale)}</Text>
        <Text variant="caption" tone="quiet">
          {setByline(set, locale)}
        </Text>
      </View>
      <TextField
        label={t('name')}
        hint={t('nameHint')}
        value={name}
        onChange={onName}
        autoComplete="name"
        maxLength={LONGEST_NAME}
      />
      <Row>
        <PrintButtons
          fileName={`infudojo-${set.code}.pdf`}
          makeHtml={() => setResultHtml(set, name, locale)}
        />
      </Row>
      <Text tone="quiet">{t('tapForWorking')}</Text>
      <Card flush>
        {set.answers.map((feedback, index) => (
          <ListRow
            key={index}
            title={`${index + 1}. ${keepUnits(briefInWords(feedback.brief, locale))}`}
            onPress={() => desk.show({ kind: 'feedback', feedback, set })}
          >
            <Badge
              label={feedbackText(`verdict.${feedback.verdict}`)}
              tone={VERDICT_TONES[feedback.verdict]}
            />
          </ListRow>
        ))}
      </Card>
    </DialogBody>
  );
}
