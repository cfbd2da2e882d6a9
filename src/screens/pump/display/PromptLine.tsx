import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAnnouncement } from '@/components/pump/Announcement';
import { pumpColors } from '@/components/pump/pumpColors';
import { PumpText } from '@/components/pump/PumpText';
import { refusalInWords } from '@/services/i18n/clinicalWords';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { nextActionMessages } from '@/services/i18n/messages/nextAction';
import type { Refusal } from '@/services/pump/refusals';
import { usePump, useServices } from '@/services/runtime/hooks';

import { useScreenState, useScreenStore } from '../screenState';
import { Band, bandStyles } from './Band';
import { typedFault } from './draftRows';
import { nextAction } from './nextAction';
import { useDisplayType } from './useDisplayType';

const REFUSAL_MS = 4000;

/** The reason for a refused value stays until the next key. That for a stray key soon goes. */
function useRefusal(): Refusal | null {
  const { clock } = useServices();
  const screen = useScreenStore();
  const refusal = useScreenState((state) => state.refusal);
  const fault = usePump(({ draft }) => draft && typedFault(draft));
  const awaitsValue = usePump(({ draft }) => refusal !== null && draft?.entry === '');
  const stays = awaitsValue && (refusal?.code === 'hardLimit' || refusal?.code === 'outOfRange');
  useEffect(() => {
    if (refusal && !stays) return clock.after(REFUSAL_MS, () => screen.setState({ refusal: null }));
  }, [clock, screen, refusal, stays]);
  return refusal ?? (fault && { code: fault });
}

/** The last line of the display: what to do next, or why the last key was refused. */
export function PromptLine(): ReactElement {
  const t = useTranslator(nextActionMessages);
  const locale = useLocale();
  const { action, slot } = usePump(useShallow(nextAction));
  const refusal = useRefusal();
  const text = refusal ? refusalInWords(refusal, locale) : t(action, { slot: slot ?? '' });
  return <Prompt text={text} refused={refusal !== null} />;
}

export function Prompt({ text, refused }: { text: string; refused: boolean }): ReactElement {
  const { small, bandHeight } = useDisplayType();
  useAnnouncement(text);

  return (
    <Band
      role="status"
      testID="next-action"
      style={[styles.line, refused && styles.refused, { minHeight: bandHeight + 4 }]}
    >
      <PumpText
        size={small}
        weight={refused ? 'semiBold' : 'medium'}
        color={refused ? pumpColors.ink : pumpColors.displayActive}
        style={bandStyles.fill}
      >
        {text}
      </PumpText>
    </Band>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 2, borderTopWidth: 1, borderColor: pumpColors.displayRule },
  refused: { backgroundColor: pumpColors.caution },
});
