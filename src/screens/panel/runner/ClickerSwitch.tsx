import type { ReactElement } from 'react';

import { Switch } from '@/components/form/Switch';
import { showNotice } from '@/components/overlay/notices';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { panelMessages } from '@/services/i18n/messages/panel';
import { useRuntime, useSettings } from '@/services/runtime/hooks';

export function ClickerSwitch(): ReactElement {
  const t = useTranslator(panelMessages);
  const common = useTranslator(commonMessages);
  const { settings } = useRuntime();
  const isEnabled = useSettings(({ clickerEnabled }) => clickerEnabled);
  const save = async (clickerEnabled: boolean): Promise<void> => {
    const { saved } = await settings.save({ clickerEnabled });
    if (!saved) showNotice(common('saveFailed'), { tone: 'danger' });
  };
  return <Switch label={t('clicker')} hint={t('clickerHint')} value={isEnabled} onChange={save} />;
}
