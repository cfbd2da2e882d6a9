import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from '@/components/pump/pumpColors';
import { figureSize, PumpText } from '@/components/pump/PumpText';
import { PageTitle } from '@/screens/pump/display/PageTitle';
import { Prompt } from '@/screens/pump/display/PromptLine';
import { useDisplayType } from '@/screens/pump/display/useDisplayType';
import { useLayout } from '@/screens/pump/useLayout';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import { scoreIn } from '@/services/practice/progress';
import { CODE_LENGTH, SET_LENGTH, spacedCode } from '@/services/practice/setWork';
import { setScoreInWords } from '@/services/reports/setResultPage';
import { usePracticeView } from '@/services/runtime/hooks';
import { hasNextOrder } from '@/services/runtime/practice/deskState';
import { useDeskState, usePracticeRecords } from '@/services/runtime/practice/usePractice';

import { SkillList } from './SkillList';

/** Practice's own pages of the pump's display. */
export function PracticePage(): ReactElement {
  const t = useTranslator(practiceMessages);
  const page = usePracticeView((view) => view.page);
  const refusal = useDeskState((state) => state.refusal);
  const afterAnswer = useDeskState((state) => {
    if (!hasNextOrder(state)) return 'pressSkills';
    return state.outcome ? 'pressNext' : 'feedbackWaits';
  });
  const { trouble } = usePracticeRecords();
  const warning = refusal ? t(`refusal.${refusal}`) : trouble && t(`trouble.${trouble}`);
  const inMenu = page === 'code' ? 'typeCode' : 'chooseSkill';
  return (
    <>
      <View style={styles.fill}>
        {page === 'skills' && <SkillList />}
        {page === 'code' && <CodeEntry />}
        {page === 'answered' && <Answered />}
      </View>
      <Prompt
        text={warning ?? t(page === 'answered' ? afterAnswer : inMenu)}
        refused={warning !== null}
      />
    </>
  );
}

function CodeEntry(): ReactElement {
  const t = useTranslator(practiceMessages);
  const { activeFigure, inset } = useDisplayType();
  const width = useLayout().display.width - 2 * inset;
  const typed = useDeskState((state) => state.typedCode);
  const size = figureSize(spacedCode('0'.repeat(CODE_LENGTH)), width, activeFigure);
  return (
    <>
      <PageTitle title={t('setWork')} detail={t('code')} />
      <View style={styles.middle}>
        <PumpText centered testID="set-code" aria-live="polite" size={size} weight="semiBold">
          {spacedCode(typed.padEnd(CODE_LENGTH, '·'))}
        </PumpText>
      </View>
    </>
  );
}

function useAnsweredWords(): [headline: string, detail: string] {
  const t = useTranslator(practiceMessages);
  const verdictText = useTranslator(practiceFeedbackMessages);
  const locale = useLocale();
  const { progress } = usePracticeRecords();
  const outcome = useDeskState((state) => state.outcome);
  const origin = useDeskState((state) => state.task?.origin);
  if (outcome?.kind === 'result') return [t('setFinished'), setScoreInWords(outcome.set, locale)];
  if (outcome?.kind === 'feedback') {
    const { brief, verdict } = outcome.feedback;
    const score = t('score', scoreIn(progress, brief.skill));
    return [verdictText(`verdict.${verdict}`), `${t(`skill.${brief.skill}`)}: ${score}`];
  }
  const position = origin && 'position' in origin ? origin.position : 0;
  return [t('recorded'), t('position', { position, total: SET_LENGTH })];
}

function Answered(): ReactElement {
  const { figure, body } = useDisplayType();
  const [headline, detail] = useAnsweredWords();
  return (
    <View style={styles.middle}>
      <PumpText centered size={figure} weight="semiBold">
        {headline}
      </PumpText>
      <PumpText centered size={body} color={pumpColors.displayQuiet}>
        {detail}
      </PumpText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: { flex: 1, justifyContent: 'center', gap: 4, paddingHorizontal: 8 },
});
