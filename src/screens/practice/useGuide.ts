import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useOfferedDrugs } from '@/screens/pump/display/useDrugList';
import { useScreenStore } from '@/screens/pump/screenState';
import { keyTestId } from '@/screens/pump/unit/keypadRows';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { answerTo, type Brief } from '@/services/practice/brief';
import { PRACTICE_SLOT } from '@/services/practice/exercise';
import { guideStep, type GuideTarget } from '@/services/practice/guide';
import { usePump, useRuntime } from '@/services/runtime/hooks';

function idOf(target: GuideTarget, { entry }: Brief): string {
  switch (target.kind) {
    case 'key':
      return keyTestId(target.key);
    case 'softKey':
      return `soft-${target.key}`;
    case 'door':
      return `module-${PRACTICE_SLOT}-door`;
    case 'drug':
      return `drug ${entry.id}`;
  }
}

/** Points at the next control of a guided order, and gives the words that go with it. */
export function useGuide(brief: Brief | null): string | null {
  const t = useTranslator(practiceMessages);
  const { quantity } = useFormat();
  const { practiceView } = useRuntime();
  const screen = useScreenStore();
  const step = usePump(
    useShallow((pump) => {
      if (!brief) return null;
      const { say, target } = guideStep(brief, pump);
      return { say, pointsAt: idOf(target, brief) };
    }),
  );
  const pointsAt = step?.pointsAt ?? null;
  useEffect(() => {
    practiceView.setState({ pointsAt });
    return () => practiceView.setState({ pointsAt: null });
  }, [practiceView, pointsAt]);

  // Basic infusion heads the list, so this index is that of the row above the entry.
  const index = useOfferedDrugs().findIndex(({ id }) => id === brief?.entry.id);
  useEffect(() => {
    if (index < 0) return;
    // The list is laid out, and listening, a frame after it is drawn.
    const frame = requestAnimationFrame(() => screen.setState({ soughtRow: { index } }));
    return () => cancelAnimationFrame(frame);
  }, [screen, index]);

  if (!brief || !step) return null;
  const { rateMlH, volumeMl } = answerTo(brief);
  const figures = { rate: quantity(rateMlH, 'mL/h'), volume: quantity(volumeMl, 'mL') };
  return t(`guide.${step.say}`, figures);
}
