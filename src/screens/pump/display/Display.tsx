import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { casing } from '@/components/pump/casing';
import { Pane } from '@/components/pump/Pane';
import { PracticePage } from '@/screens/practice/lateParts';
import { ResumeOffer } from '@/screens/startup/ResumeOffer';
import type { PumpState } from '@/services/pump/pumpState';
import type { Slot } from '@/services/pump/slots';
import { usePracticeView, usePump } from '@/services/runtime/hooks';
import { ownsDisplay } from '@/services/runtime/practiceView';

import { AlarmBanner } from './AlarmBanner';
import { CareAreaPage, DrugPage, SyringeSizePage } from './ChoicePages';
import { FiguresPage } from './FiguresPage';
import { HomePage } from './HomePage';
import { LimitPrompt } from './LimitPrompt';
import { LoadPage } from './LoadPage';
import { PromptLine } from './PromptLine';
import { StatusLine } from './StatusLine';
import { VolumesPage } from './VolumesPage';

type DraftPage = (props: { slot: Slot }) => ReactElement | null;

const UNIT_PAGES = { home: HomePage, volumes: VolumesPage, careArea: CareAreaPage };
const DRAFT_PAGES = {
  load: LoadPage,
  syringeSize: SyringeSizePage,
  drug: DrugPage,
  prompt: LimitPrompt,
  figures: FiguresPage,
} satisfies Record<string, DraftPage>;

function draftPageOf({ draft }: PumpState): keyof typeof DRAFT_PAGES {
  if (draft?.prompt) return 'prompt';
  const step = draft?.step;
  return step === 'load' || step === 'syringeSize' || step === 'drug' ? step : 'figures';
}

function Page(): ReactElement {
  const slot = usePump((pump) => pump.draft?.slot);
  const UnitPage = UNIT_PAGES[usePump((pump) => pump.page)];
  const ChannelPage = DRAFT_PAGES[usePump(draftPageOf)];
  return slot ? <ChannelPage key={slot} slot={slot} /> : <UnitPage />;
}

function PumpPages(): ReactElement {
  return (
    <>
      <AlarmBanner />
      <View style={styles.fill}>
        <Pane>
          <Page />
        </Pane>
      </View>
      <PromptLine />
    </>
  );
}

export const Display = memo(function Display(): ReactElement {
  const isPracticePage = usePracticeView(ownsDisplay);
  return (
    <View testID="display" style={[casing.screen, styles.fill]}>
      <StatusLine />
      {isPracticePage ? <PracticePage /> : <PumpPages />}
      <ResumeOffer />
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
