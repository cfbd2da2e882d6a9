import { useState, type ReactElement } from 'react';

import { showNotice } from '@/components/overlay/notices';
import { Sheet } from '@/components/overlay/Sheet';
import { PIN_SHEET_WIDTH, PinPad } from '@/screens/lock/PinPad';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { settingsMessages } from '@/services/i18n/messages/settings';
import { useLock } from '@/services/runtime/useLock';

export function NewPinSheet({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  const t = useTranslator(settingsMessages);
  const common = useTranslator(commonMessages);
  const setPin = useLock((lock) => lock.setPin);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const take = async (pin: string): Promise<void> => {
    setError(undefined);
    if (firstPin === null) {
      setFirstPin(pin);
    } else if (pin !== firstPin) {
      setFirstPin(null);
      setError(t('pinsDiffer'));
    } else if (await setPin(pin)) {
      onClose();
      showNotice(t('pinSaved'), { tone: 'success' });
    } else {
      setError(common('saveFailed'));
    }
  };

  return (
    <Sheet title={title} onClose={onClose} maxWidth={PIN_SHEET_WIDTH}>
      <PinPad
        instruction={t(firstPin === null ? 'choosePin' : 'repeatPin')}
        error={error}
        onComplete={take}
      />
    </Sheet>
  );
}
