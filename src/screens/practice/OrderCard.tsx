import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/pump/Announcement';
import { Touchable } from '@/components/pump/keys/Touchable';
import { PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { colors, radius } from '@/components/theme';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { practiceMessages } from '@/services/i18n/messages/practice';
import type { Brief } from '@/services/practice/brief';
import { PRACTICE_SLOT } from '@/services/practice/exercise';
import { SET_LENGTH } from '@/services/practice/setWork';
import { containerInWords } from '@/services/i18n/clinicalWords';
import { briefInWords, patientInWords, supplyHint } from '@/services/reports/practiceOrderWords';
import { usePracticeView, usePump } from '@/services/runtime/hooks';
import type { Origin } from '@/services/runtime/practice/deskState';
import { useDeskState, usePracticeDesk } from '@/services/runtime/practice/usePractice';
import { keepUnits } from '@/utils/keepUnits';

import { fitCard, HELP_MARK_WIDTH, type CardLine } from './cardFit';
import { useGuide } from './useGuide';

interface Room {
  width: number;
  height: number;
}

/** From this height the card is a sheet of paper, only as long as its words. */
const PAPER_HEIGHT = 160;
/** These begin with another key than a new infusion does. */
const OWN_OPENINGS = ['titration', 'secondary', 'bolus'] as const;

type Task = (typeof OWN_OPENINGS)[number] | 'air' | 'alarms' | 'findError' | 'start';

/** The order, which stays in view while it is programmed. A tap gives it in full. */
export function OrderCard(room: Room): ReactElement | null {
  const task = useDeskState((state) => state.task);
  return task && <Card {...task} {...room} />;
}

function taskOf({ skill, twist }: Brief, isProgramming: boolean): Task {
  // The display asks only for the air to be cleared, which by itself is a miss.
  if (twist === 'air') return 'air';
  if (skill === 'alarms' || skill === 'findError') return skill;
  return isProgramming ? 'start' : (OWN_OPENINGS.find((each) => each === skill) ?? 'start');
}

function useLines(brief: Brief, origin: Origin, isPaper: boolean): CardLine[] {
  const t = useTranslator(practiceMessages);
  const locale = useLocale();
  const isOpen = usePracticeView((view) => view.page === 'order');
  const isNotFlowing = useDeskState((state) => state.isNotFlowing);
  const guidance = useGuide(isOpen && brief.skill === 'first' && !isNotFlowing ? brief : null);
  const chosen = usePump(({ modules }) => {
    const container = brief.twist === 'lookAlike' && modules[PRACTICE_SLOT].line.primary;
    return container && containerInWords(container, locale);
  });
  const isProgramming = usePump(({ draft }) => draft?.segment === brief.prescription.segment);
  const urgent = isNotFlowing ? t('task.notFlowing') : guidance;
  const task = urgent ?? t(`task.${taskOf(brief, isProgramming)}`);
  const heading =
    'code' in origin
      ? t('position', { position: origin.position, total: SET_LENGTH })
      : t(`skill.${origin.choice}`);
  const order = briefInWords(brief, locale);
  useAnnouncement(urgent ?? order);

  const offersHelp = isOpen && !urgent;
  const supply = keepUnits(chosen || supplyHint(brief, locale));
  const lines: CardLine[] = [
    { text: heading, look: 'note', need: 2 },
    { text: keepUnits(order), look: 'order', need: 6 },
    { text: patientInWords(brief, locale), look: 'fact', need: 1 },
    { text: supply, look: 'fact', need: 4, hasHelpMark: offersHelp && !isPaper },
  ];
  if (!isOpen) return lines;
  lines.push({ text: task, look: 'task', need: urgent ? 5 : 3 });
  if (offersHelp && isPaper) lines.push({ text: t('tapForMore'), look: 'note', need: 0 });
  return lines;
}

const INKS = { order: colors.ink, fact: colors.ink, task: colors.brand, note: colors.quietInk };
const WEIGHTS = { order: 'semiBold', fact: 'regular', task: 'medium', note: 'regular' } as const;

function Card({
  brief,
  origin,
  width,
  height,
}: Room & { brief: Brief; origin: Origin }): ReactElement {
  const desk = usePracticeDesk();
  const isPaper = height >= PAPER_HEIGHT;
  const spacing = isPaper
    ? { paddingHorizontal: 16, paddingVertical: 16, gap: 10 }
    : { paddingHorizontal: 6, paddingVertical: 0, gap: 0 };
  const lines = fitCard(useLines(brief, origin, isPaper), {
    width: width - 2 * spacing.paddingHorizontal - 5,
    height: height - 2 * spacing.paddingVertical - 2,
    gap: spacing.gap,
    largest: isPaper ? 24 : 16,
  });
  return (
    <Touchable
      testID="practice-order"
      onPress={() => desk.show({ kind: 'order', brief })}
      style={[styles.card, spacing, { width }, !isPaper && { height }]}
    >
      {lines.map(({ text, look, size, count, isCut, hasHelpMark }, index) => (
        <View key={index} style={styles.line}>
          <PumpText
            style={styles.words}
            size={size}
            weight={WEIGHTS[look]}
            color={INKS[look]}
            numberOfLines={isCut ? count : undefined}
          >
            {isPaper && look === 'order' ? text.replace(': ', ':\n') : text}
          </PumpText>
          {hasHelpMark && <HelpMark />}
        </View>
      ))}
    </Touchable>
  );
}

function HelpMark(): ReactElement {
  const t = useTranslator(practiceMessages);
  return (
    <View style={[styles.line, styles.help]}>
      <CircleQuestionMark size={13} color={colors.quietInk} />
      <PumpText size={SMALLEST_TEXT} weight="medium" color={colors.quietInk}>
        {t('help')}
      </PumpText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  help: { width: HELP_MARK_WIDTH, justifyContent: 'flex-end', gap: 3 },
  card: {
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
});
