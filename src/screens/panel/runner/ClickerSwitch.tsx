import type { ReactElement } from 'react';

import { Switch } from '@/components/form/Switch';
import { useSaveSettings } from '@/screens/settings/useSaveSettings';
import { useTranslator } from '@/services/i18n/hooks';
import { panelMessages } from '@/services/i18n/messages/panel';
import { useSettings } from '@/services/runtime/hooks';

export function ClickerSwitch(): ReactElement {
  const t = useTranslator(panelMessages);
  const save = useSaveSettings();
  const isEnabled = useSettings((settings) => settings.clickerEnabled);
  return (
    <Switch
      label={t('clicker')}
      hint={t('clickerHint')}
      value={isEnabled}
      onChange={(clickerEnabled) => save({ clickerEnabled })}
    />
  );
}
