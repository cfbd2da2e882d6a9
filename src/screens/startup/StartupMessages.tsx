import AppWindow from 'lucide-react-native/icons/app-window';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SaveOff from 'lucide-react-native/icons/save-off';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { startupMessages } from '@/services/i18n/messages/startup';
import { useRuntime, useSettings, useStorageStatus } from '@/services/runtime/hooks';

import { BlockingMessage } from './MessageCard';
import { useResumeFailedNotice } from './useResumeFailedNotice';

/**
 * What must be read before the pump is used: why nothing is saved, and then the disclaimer. They
 * share one modal, since iOS does not present another while the first is closing.
 */
export function StartupMessages(): ReactElement | null {
  const common = useTranslator(commonMessages);
  const t = useTranslator(startupMessages);
  const { settings } = useRuntime();
  const loaded = useStorageStatus((status) => status.loaded);
  const problem = useStorageStatus((status) => status.problem);
  const accepted = useSettings(({ disclaimerAccepted }) => disclaimerAccepted);
  const [goesOnUnsaved, setGoesOnUnsaved] = useState(false);
  useResumeFailedNotice();

  if (problem === 'openElsewhere') {
    return (
      <BlockingMessage icon={AppWindow} title={t('openElsewhere.title')}>
        <Text>{t('openElsewhere.text')}</Text>
      </BlockingMessage>
    );
  }
  if (problem && !goesOnUnsaved) {
    const onPress = (): void => setGoesOnUnsaved(true);
    return (
      <BlockingMessage
        icon={SaveOff}
        title={t(`${problem}.title`)}
        actions={[{ label: t('continueUnsaved'), variant: 'primary', onPress }]}
      >
        <Text>{t(`${problem}.text`)}</Text>
        <Text tone="quiet">{t('pumpStillWorks')}</Text>
      </BlockingMessage>
    );
  }
  if (!loaded || accepted) return null;
  const onPress = (): void => void settings.save({ disclaimerAccepted: true });
  return (
    <BlockingMessage
      icon={GraduationCap}
      title={common('disclaimerTitle')}
      actions={[{ label: t('accept'), variant: 'primary', testID: 'disclaimer-accept', onPress }]}
    >
      <Text>{common('disclaimer')}</Text>
      <Banner title={t('forInstructors')} message={t('waysIn')} />
    </BlockingMessage>
  );
}
