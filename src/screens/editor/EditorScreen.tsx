import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { InstructorPage } from '@/components/page/InstructorPage';
import { Banner } from '@/components/ui/Banner';
import { Loading } from '@/components/ui/Loading';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { editorMessages } from '@/services/i18n/messages/editor';
import { useRuntime } from '@/services/runtime/hooks';
import { useSavedScenarios } from '@/services/runtime/useSavedScenarios';
import { useStored } from '@/services/runtime/useStored';

import { openScenario } from './openScenario';
import { ScenarioForm } from './ScenarioForm';

/** Edits the saved scenario whose id the route gives, or with no id a new one. */
export function EditorScreen(): ReactElement {
  const t = useTranslator(editorMessages);
  const common = useTranslator(commonMessages);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const runtime = useRuntime();
  const saved = useSavedScenarios();
  const open = useCallback(() => openScenario(id, saved, runtime), [id, saved, runtime]);
  const { status, value: opened, retry } = useStored(null, open);
  const title = t(id ? 'editTitle' : 'newTitle');

  if (status === 'ready' && opened?.status === 'found') {
    return (
      <GestureHandlerRootView>
        <ScenarioForm key={opened.formId} title={title} opened={opened} onReopen={retry} />
      </GestureHandlerRootView>
    );
  }
  return (
    <InstructorPage title={title}>
      {status === 'loading' && <Loading />}
      {status !== 'loading' && opened?.status === 'missing' && <Banner message={t('missing')} />}
      {status !== 'loading' && opened?.status !== 'missing' && (
        <Banner
          tone="danger"
          message={t('unreadable')}
          action={{ label: common('tryAgain'), onPress: retry }}
        />
      )}
    </InstructorPage>
  );
}
