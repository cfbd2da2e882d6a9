import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { ConfirmDialog, type Question } from './ConfirmDialog';

type Confirm = (question: Question) => Promise<boolean>;

interface OpenQuestion {
  question: Question;
  resolve: (confirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Stands in for `Alert.alert`, which does nothing in a browser. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ question, resolve })),
    [],
  );
  const answer = (confirmed: boolean): void => {
    setOpen(null);
    open?.resolve(confirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <ConfirmDialog {...open.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
}
