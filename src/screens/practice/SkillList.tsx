import type { ReactElement } from 'react';

import { ChoiceList, type Choice } from '@/screens/pump/display/ChoiceList';
import { PageTitle } from '@/screens/pump/display/PageTitle';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { skillsOnOffer } from '@/services/practice/nextExercise';
import { isFinished, scoreIn, type SetRecord } from '@/services/practice/progress';
import { SET_LENGTH, spacedCode } from '@/services/practice/setWork';
import { SKILL_CHOICES, type SkillChoice } from '@/services/practice/skills';
import { setScoreInWords } from '@/services/reports/setResultPage';
import { usePracticeDesk, usePracticeRecords } from '@/services/runtime/practice/usePractice';

type Row = Choice & { open: () => void };

/** Set work that is under way, then the skills, then the results of finished sets. */
export function SkillList(): ReactElement {
  const t = useTranslator(practiceMessages);
  const common = useTranslator(commonMessages);
  const locale = useLocale();
  const desk = usePracticeDesk();
  const { book, progress, trouble } = usePracticeRecords();
  if (!book) return <PageTitle title={t('title')} detail={trouble ? '' : common('loading')} />;

  const detailOf = (choice: SkillChoice): string | undefined => {
    if (skillsOnOffer(book, choice).length === 0) return t('noSuitableDrug');
    const score = choice !== 'mixed' && scoreIn(progress, choice);
    if (score && score.tried > 0) return t('score', score);
    return choice === 'first' ? t('startHere') : undefined;
  };
  const skillRow = (choice: SkillChoice): Row => ({
    id: choice,
    name: t(`skill.${choice}`),
    detail: detailOf(choice),
    open: () => desk.practise(choice),
  });
  const openRow = ({ code, answers, startedAt }: SetRecord): Row => ({
    id: `${code} ${startedAt}`,
    name: t('set.open', { code: spacedCode(code) }),
    detail: t('position', { position: answers.length + 1, total: SET_LENGTH }),
    open: () => desk.openSet(code),
  });
  const resultRow = (set: SetRecord): Row => ({
    id: `${set.code} ${set.startedAt} ${set.attempt}`,
    name: t('set.finished', { code: spacedCode(set.code) }),
    detail: setScoreInWords(set, locale),
    open: () => desk.show({ kind: 'result', set }),
  });

  const rows = [
    ...progress.sets.filter((set) => !isFinished(set)).map(openRow),
    ...SKILL_CHOICES.map(skillRow),
    ...progress.sets.filter(isFinished).map(resultRow),
  ];
  return (
    <>
      <PageTitle title={t('title')} />
      <ChoiceList items={rows} describe={(row) => row} onChoose={(row) => row.open()} />
    </>
  );
}
