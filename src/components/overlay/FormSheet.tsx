import { useState, type ComponentProps, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { useDiscardQuestion } from './useDiscardQuestion';

/** Told to close a modal that still has another over it, iOS closes only that one, and freezes. */
const IOS_DISMISSAL_MS = 200;

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  isChanged: boolean;
}

/** A sheet that asks before a stray tap discards what was typed in it. */
export function FormSheet({
  isChanged,
  onClose,
  children,
  ...sheet
}: FormSheetProps): ReactElement {
  const question = useDiscardQuestion();
  const [isAsking, setIsAsking] = useState(false);

  function answer(discards: boolean): void {
    setIsAsking(false);
    if (!discards) return;
    if (Platform.OS === 'ios') setTimeout(onClose, IOS_DISMISSAL_MS);
    else onClose();
  }

  return (
    <Sheet {...sheet} onClose={isChanged ? () => setIsAsking(true) : onClose}>
      {children}
      {isAsking && <ConfirmDialog {...question} onAnswer={answer} />}
    </Sheet>
  );
}
