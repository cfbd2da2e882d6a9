import { useStore } from 'zustand';

import { showNotice } from '@/components/overlay/notices';
import type { SoftKeyAction } from '@/screens/pump/unit/SoftKeyBar';
import { loadDeferredScreens } from '@/screens/root/deferred';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { pumpKeyMessages } from '@/services/i18n/messages/pumpKeys';
import { hasInfusion } from '@/services/pump/pumpState';
import {
  usePracticeView,
  useRuntime,
  useSession,
  useSettings,
  useStorageStatus,
} from '@/services/runtime/hooks';
import { isUnderWay } from '@/services/scenario/runner';
import type { SessionState } from '@/services/session/sessionState';

function isIdle({ pump, run }: SessionState): boolean {
  const isAtHome = !pump.draft && pump.page === 'home' && pump.alarms.length === 0;
  return isAtHome && !isUnderWay(run) && !hasInfusion(pump);
}

/** The one soft key that practice adds to the pump's own pages: the way in, or an answer. */
export function usePracticeKey(): SoftKeyAction | null {
  const t = useTranslator(pumpKeyMessages);
  const common = useTranslator(commonMessages);
  const runtime = useRuntime();
  const answerKey = usePracticeView((view) => view.answerKey);
  const idle = useSession(isIdle);
  const isEditing = useSession(({ pump }) => pump.draft?.touched === true);
  const enabled = useSettings((settings) => settings.practiceEnabled);
  const loaded = useStorageStatus((status) => status.loaded);
  const canResume = useStore(runtime.recorder.offer, (offer) => offer.checkpoint !== null);

  // It would stand next to Confirm just as the learner is putting the error right.
  if (answerKey?.id === 'noError' && isEditing) return null;
  if (answerKey) return { ...answerKey, label: t(answerKey.id) };
  if (!idle || !enabled || !loaded || canResume) return null;
  const onPress = (): Promise<void> =>
    loadDeferredScreens().then(
      ({ practiceDeskOf }) => {
        // On a slow first load the pump may have been put to use meanwhile.
        if (isIdle(runtime.session.store.getState().state)) return practiceDeskOf(runtime).open();
      },
      () => showNotice(common('screenFailed'), { tone: 'danger' }),
    );
  return { id: 'practice', label: t('practice'), onPress };
}
