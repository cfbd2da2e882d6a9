import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { InstructorPage } from '@/components/page/InstructorPage';
import { Banner } from '@/components/ui/Banner';
import { Loading } from '@/components/ui/Loading';
import { useMotionLibraries } from '@/screens/root/deferred';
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
  const libraries = useMotionLibraries();
  const title = t(id ? 'editTitle' : 'newTitle');

  if (status === 'ready' && opened?.status === 'found' && libraries) {
    return (
      <libraries.GestureHandlerRootView>
        <ScenarioForm key={opened.formId} title={title} opened={opened} onReopen={retry} />
      </libraries.GestureHandlerRootView>
    );
  }
  const isLoading = status === 'loading' || !libraries;
  return (
    <InstructorPage title={title}>
      {isLoading && <Loading />}
      {!isLoading && opened?.status === 'missing' && <Banner message={t('missing')} />}
      {!isLoading && opened?.status !== 'missing' && (
        <Banner
          tone="danger"
          message={t('unreadable')}
          action={{ label: common('tryAgain'), onPress: retry }}
        />
      )}
    </InstructorPage>
  );
}
