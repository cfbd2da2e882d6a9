import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';

import type { Option } from '@/components/form/option';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Switch } from '@/components/form/Switch';
import { InstructorPage } from '@/components/page/InstructorPage';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { StorageBanner } from '@/screens/startup/StorageBanner';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { settingsMessages } from '@/services/i18n/messages/settings';
import { setWorkMessages } from '@/services/i18n/messages/setWork';
import { useServices, useSettings, useStorageStatus } from '@/services/runtime/hooks';
import type { Language } from '@/utils/bilingual';

import { PinSection } from './PinSection';
import { useSaveSettings } from './useSaveSettings';
import { VolumeControl } from './VolumeControl';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English', testID: 'language-en' },
  { value: 'es', label: 'Español', testID: 'language-es' },
];

export function SettingsScreen(): ReactElement {
  const t = useTranslator(settingsMessages);
  const common = useTranslator(commonMessages);
  const setWork = useTranslator(setWorkMessages);
  const save = useSaveSettings();
  const { appVersion } = useServices();
  const language = useSettings((settings) => settings.language);
  const practiceEnabled = useSettings((settings) => settings.practiceEnabled);
  const persistence = useStorageStatus((status) => (status.problem ? null : status.persistence));

  return (
    <InstructorPage title={t('title')} maxWidth={680}>
      <Section title={t('pump')}>
        <Card>
          <SegmentedControl
            label={t('language')}
            hint={t('languageHint', { example: 0.5 })}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(chosen) => save({ language: chosen })}
          />
          <VolumeControl />
          <Switch
            label={t('practice')}
            hint={t('practiceHint')}
            value={practiceEnabled}
            onChange={(enabled) => save({ practiceEnabled: enabled })}
          />
        </Card>
        <Card flush>
          <ListRow
            icon={ListChecks}
            title={setWork('title')}
            subtitle={setWork('link')}
            onPress={() => router.push('/set-work')}
            testID="open-set-work"
          />
        </Card>
      </Section>
      <PinSection />
      <Section title={t('data')}>
        <Card flush>
          <ListRow
            icon={Package}
            title={t('transfer')}
            subtitle={t('transferHelp')}
            onPress={() => router.push('/transfer')}
            testID="open-transfer"
          />
        </Card>
        <StorageBanner />
        {persistence && (
          <Banner
            tone={persistence === 'persistent' ? 'success' : 'caution'}
            message={t(`storage.${persistence}`)}
          />
        )}
      </Section>
      <Section title={t('about')} description={t('version', { version: appVersion })}>
        <Card>
          <Text variant="strong">{common('disclaimerTitle')}</Text>
          <Text tone="quiet">{common('disclaimer')}</Text>
        </Card>
      </Section>
    </InstructorPage>
  );
}
