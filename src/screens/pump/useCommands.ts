import { useMemo } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { refusalInWords } from '@/services/i18n/clinicalWords';
import { useLocale } from '@/services/i18n/hooks';
import type { LearnerCommand } from '@/services/pump/commands';
import { useDispatch, useRuntime } from '@/services/runtime/hooks';

import { useScreenStore, type Reading } from './screenState';

interface Commands {
  /** Something done on the unit, whose display gives the reason for a refusal. */
  press: (command: LearnerCommand) => void;
  /** Something done by hand, away from the display. A notice gives the reason. */
  handle: (command: LearnerCommand) => void;
  read: (reading: Reading | null) => void;
}

export function useCommands(): Commands {
  const dispatch = useDispatch();
  const { practiceView } = useRuntime();
  const screen = useScreenStore();
  const locale = useLocale();
  return useMemo(
    () => ({
      press(command) {
        if (command.type === 'key' && practiceView.getState().takeKey(command.key)) return;
        const refusal = dispatch(command);
        if (refusal !== screen.getState().refusal) screen.setState({ refusal });
      },
      handle(command) {
        const refusal = dispatch(command);
        screen.setState({ refusal: null });
        if (refusal) showNotice(refusalInWords(refusal, locale), { tone: 'caution' });
      },
      read: (reading) => screen.setState({ reading }),
    }),
    [dispatch, practiceView, screen, locale],
  );
}
