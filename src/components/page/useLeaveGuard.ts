import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useConfirm } from '../overlay/ConfirmProvider';
import { useDiscardQuestion } from '../overlay/useDiscardQuestion';
import { useInstructorNavigation } from './InstructorNavigation';

interface LeaveGuard {
  /** Asks, if the form is changed. For a way out inside the screen, such as choosing another row. */
  confirmLeave: () => Promise<boolean>;
  /** Call it between a save and the navigation that follows. */
  allowLeaving: () => void;
}

interface LeaveOptions {
  /** The form keeps a draft, so a reload need not ask. */
  survivesReload?: boolean;
  /** Called once the user has chosen to discard. */
  onDiscard?: () => void;
}

function useAskBeforeUnload(enabled: boolean): void {
  useEffect(() => {
    if (!enabled || Platform.OS !== 'web') return undefined;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [enabled]);
}

/** Asks before a changed form is left by Back, "Back to pump", a gesture or closing the tab. */
export function useLeaveGuard(
  changed: boolean,
  { survivesReload = false, onDiscard }: LeaveOptions = {},
): LeaveGuard {
  const confirm = useConfirm();
  const question = useDiscardQuestion();
  const navigation = useNavigation();
  const { askBeforeLeaving } = useInstructorNavigation();
  const allowed = useRef(false);

  const confirmLeave = useCallback(async () => {
    if (!changed || allowed.current) return true;
    const discards = await confirm(question);
    if (discards) onDiscard?.();
    return discards;
  }, [changed, confirm, onDiscard, question]);

  const allowLeaving = useCallback(() => {
    allowed.current = true;
  }, []);

  useEffect(() => {
    allowed.current = false;
  }, [changed]);
  useEffect(() => askBeforeLeaving(confirmLeave), [askBeforeLeaving, confirmLeave]);
  useAskBeforeUnload(changed && !survivesReload);
  usePreventRemove(changed, async ({ data }) => {
    // The browser's Back has already changed the address, which the router does not put right.
    if (Platform.OS === 'web' && data.action.type === 'RESET') window.history.forward();
    if (await confirmLeave()) navigation.dispatch(data.action);
  });

  return { confirmLeave, allowLeaving };
}
