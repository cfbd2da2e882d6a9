import { useRouter } from 'expo-router';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { InstructorPage } from '@/components/page/InstructorPage';
import { ListDetail } from '@/components/page/ListDetail';
import { useWideLayout } from '@/components/page/useWideLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslator } from '@/services/i18n/hooks';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';

import { chooseScenario, chosenScenario } from './chosenScenario';
import { ScenarioList } from './ScenarioList';
import { ScenarioScript } from './ScenarioScript';

const closeScript = (): void => chooseScenario(null);

export function ScenariosScreen(): ReactElement {
  const t = useTranslator(scenarioListMessages);
  const router = useRouter();
  const isWide = useWideLayout();
  const chosen = useStore(chosenScenario);
  useEffect(() => closeScript, []);

  const create = { label: t('newScenario'), icon: Plus, onPress: () => router.navigate('/editor') };
  const coversList = chosen !== null && !isWide;
  return (
    <InstructorPage
      title={t('title')}
      scroll={false}
      action={coversList ? undefined : create}
      onBack={coversList ? closeScript : undefined}
    >
      <ListDetail
        inHalves
        list={<ScenarioList chosen={chosen} create={create} />}
        detail={chosen && <ScenarioScript chosen={chosen} />}
        placeholder={<EmptyState icon={ListVideo} title={t('choose')} message={t('chooseHelp')} />}
      />
    </InstructorPage>
  );
}
