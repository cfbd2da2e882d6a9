import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { issueInWords } from '@/services/i18n/issueWords';
import { panelMessages } from '@/services/i18n/messages/panel';
import { MAX_TEXT_LENGTH } from '@/services/pump/orderSchema';
import { hasText, NO_TEXT } from '@/utils/bilingual';

import { CommandSheet } from './CommandSheet';

export function CueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslator(panelMessages);
  const locale = useLocale();
  const [typed, setTyped] = useState('');
  const text = { ...NO_TEXT, [locale.language]: typed.trim() };

  return (
    <CommandSheet
      title={t('learnerCue')}
      submitLabel={t('showCue')}
      confirmation={t('cueShown')}
      command={hasText(text) ? { type: 'showCue', text } : null}
      isChanged={hasText(text)}
      onClose={onClose}
    >
      {(wasTried) => (
        <TextField
          label={t('learnerCueLabel')}
          multiline
          maxLength={MAX_TEXT_LENGTH}
          error={wasTried && !hasText(text) ? issueInWords('required', locale) : undefined}
          value={typed}
          onChange={setTyped}
        />
      )}
    </CommandSheet>
  );
}
