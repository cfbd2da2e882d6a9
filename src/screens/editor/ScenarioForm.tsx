import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { showNotice } from '@/components/overlay/notices';
import { useInstructorNavigation } from '@/components/page/InstructorNavigation';
import { InstructorPage } from '@/components/page/InstructorPage';
import { PageScroll } from '@/components/page/PageScroll';
import { useLeaveGuard } from '@/components/page/useLeaveGuard';
import { colors, space } from '@/components/theme';
import { Banner } from '@/components/ui/Banner';
import { chooseScenario } from '@/screens/scenarios/chosenScenario';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { editorMessages } from '@/services/i18n/messages/editor';
import { useServices } from '@/services/runtime/hooks';
import { drugChoices } from '@/services/scenario/authoring/drugCopies';

import { AboutSection } from './AboutSection';
import { DebriefSection } from './DebriefSection';
import { EditorContext, type Editor, type EditorState } from './editorContext';
import { FaultMarkerContext } from './fields/useFields';
import type { OpenedScenario } from './openScenario';
import { createScroller } from './scroller';
import { StartSection } from './start/StartSection';
import { StepsSection } from './steps/StepsSection';
import { useStoredDraft } from './storedDraft';
import { UndoOffer } from './undo';
import { useSaving } from './useSaving';

const FORM_WIDTH = 1240;

interface ScenarioFormProps {
  title: string;
  opened: OpenedScenario;
  onReopen: () => void;
}

function useNewEditor({ original, unsaved, library }: OpenedScenario): Editor {
  const { secrets } = useServices();
  const [store] = useState(() =>
    createStore<EditorState>(() => ({ draft: unsaved ?? original, faults: [], undo: null })),
  );
  const [scroller] = useState(createScroller);
  const careArea = useStore(store, ({ draft }) => draft.careArea);
  const copies = useStore(store, ({ draft }) => draft.drugs);
  return useMemo(() => {
    const drugs = drugChoices({ careArea, drugs: copies }, library);
    return { store, library, drugs, scroller, newId: () => secrets.randomId() };
  }, [store, library, careArea, copies, scroller, secrets]);
}

const Sections = memo(function Sections(): ReactElement {
  return (
    <>
      <AboutSection />
      <StartSection />
      <StepsSection />
      <DebriefSection />
      <UndoOffer />
    </>
  );
});

export function ScenarioForm({ title, opened, onReopen }: ScenarioFormProps): ReactElement {
  const { original, unsaved, draftKey } = opened;
  const t = useTranslator(editorMessages);
  const common = useTranslator(commonMessages);
  const { back } = useInstructorNavigation();
  const editor = useNewEditor(opened);
  const { attach, onScroll, onLayout } = editor.scroller;
  const isChanged = useStore(editor.store, ({ draft }) => draft !== original);
  const isFaulty = useStore(editor.store, ({ faults }) => faults.length > 0);
  const dropDraft = useStoredDraft(editor.store, draftKey);
  const guard = useLeaveGuard(isChanged, { survivesReload: true, onDiscard: dropDraft });
  const { status, faultMarker, save } = useSaving(editor, original.drugs, draftKey);

  async function saveAndLeave(): Promise<void> {
    editor.store.setState({ undo: null });
    if (!(await save())) return;
    void dropDraft();
    showNotice(common('saved'), { tone: 'success' });
    chooseScenario({ id: editor.store.getState().draft.id, builtIn: false });
    guard.allowLeaving();
    back();
  }

  async function startOver(): Promise<void> {
    if (!(await guard.confirmLeave())) return;
    await dropDraft();
    onReopen();
  }

  return (
    <InstructorPage
      title={title}
      scroll={false}
      action={{ label: common('save'), busy: status === 'writing', onPress: saveAndLeave }}
      testID="scenario-editor"
    >
      {(isFaulty || status === 'failed') && (
        <View style={styles.outcome}>
          <Banner tone="danger" message={isFaulty ? t('notSaved') : common('saveFailed')} />
        </View>
      )}
      <PageScroll ref={attach} onScroll={onScroll} maxWidth={FORM_WIDTH}>
        {unsaved && (
          <Banner message={t('restored')} action={{ label: t('startOver'), onPress: startOver }} />
        )}
        <EditorContext value={editor}>
          <FaultMarkerContext value={faultMarker}>
            <View style={styles.sections} onLayout={onLayout}>
              <Sections />
            </View>
          </FaultMarkerContext>
        </EditorContext>
      </PageScroll>
    </InstructorPage>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl },
  outcome: {
    padding: space.sm,
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
});
