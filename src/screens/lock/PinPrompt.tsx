import { useEffect, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { Sheet } from '@/components/overlay/Sheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { lockMessages } from '@/services/i18n/messages/lock';
import { nextTryAt, pinClearsAt, pinRecordOf } from '@/services/lock/pinRules';
import type { PinVerdict } from '@/services/runtime/data/lockStore';
import { useSettings } from '@/services/runtime/hooks';
import { useLock } from '@/services/runtime/useLock';

import { PIN_SHEET_WIDTH, PinPad } from './PinPad';
import { useSecondsUntil } from './useSecondsUntil';

const ERROR_KEYS = { wrong: 'wrongPin', failed: 'checkFailed' } as const;

/** Shown while the lock is asking. Closing it locks again. */
export function PinPrompt(): ReactElement {
  const t = useTranslator(lockMessages);
  const format = useFormat();
  const { lock, request, tryPin } = useLock((state) => state);
  const record = useSettings(useShallow(pinRecordOf));
  const waitSeconds = useSecondsUntil(nextTryAt(record));
  const clearSeconds = useSecondsUntil(pinClearsAt(record));
  const [verdict, setVerdict] = useState<PinVerdict | null>(null);
  const isRefused = verdict === 'wrong' || verdict === 'failed';

  useEffect(() => {
    if (clearSeconds === 0) request();
  }, [clearSeconds, request]);

  const submit = async (pin: string): Promise<void> => {
    setVerdict(null);
    setVerdict(await tryPin(pin));
  };

  return (
    <Sheet title={t('title')} onClose={lock} maxWidth={PIN_SHEET_WIDTH} testID="pin-prompt">
      <PinPad
        instruction={t(waitSeconds ? 'mustWait' : 'enterPin')}
        detail={waitSeconds ? t('nextTryIn', { time: format.clock(waitSeconds) }) : undefined}
        error={isRefused && !waitSeconds ? t(ERROR_KEYS[verdict]) : undefined}
        disabled={Boolean(waitSeconds)}
        onComplete={submit}
      />
      {clearSeconds === null ? (
        <ForgotPin />
      ) : (
        <Banner tone="caution" message={t('clearsIn', { time: format.clock(clearSeconds) })} />
      )}
    </Sheet>
  );
}

function ForgotPin(): ReactElement {
  const t = useTranslator(lockMessages);
  const common = useTranslator(commonMessages);
  const confirm = useConfirm();
  const forgetPin = useLock((state) => state.forgetPin);
  const [failed, setFailed] = useState(false);

  const ask = async (): Promise<void> => {
    const question = {
      title: t('forgotTitle'),
      message: t('forgotMessage'),
      confirmLabel: t('forgotConfirm'),
    };
    if (await confirm(question)) setFailed(!(await forgetPin()));
  };

  return (
    <>
      <Button variant="quiet" label={t('forgotPin')} onPress={ask} />
      {failed && <Banner tone="danger" message={common('saveFailed')} />}
    </>
  );
}
