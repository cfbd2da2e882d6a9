import type { ReactElement } from 'react';

import { BilingualField } from '@/components/form/BilingualField';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { editorMessages } from '@/services/i18n/messages/editor';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';
import { useCareAreas } from '@/services/runtime/hooks';
import { withCareArea } from '@/services/scenario/authoring/drugCopies';
import { LEVELS } from '@/services/scenario/scenarioShape';

import { editDraft, useDraft, useDraftPart, useEditor } from './editorContext';
import { useField } from './fields/useFields';
import { OutdatedCopies } from './OutdatedCopies';

function CareAreaSelect(): ReactElement {
  const t = useTranslator(editorMessages);
  const format = useFormat();
  const { store, library } = useEditor();
  const own = useDraft((draft) => draft.careArea);
  const inLibrary = useCareAreas();
  const areas = inLibrary.some(({ id }) => id === own.id) ? inLibrary : [own, ...inLibrary];

  function choose(id: string): void {
    const area = areas.find((each) => each.id === id);
    if (area && id !== own.id) editDraft(store, (draft) => withCareArea(draft, area, library));
  }

  return (
    <Select
      label={t('careArea')}
      options={areas.map(({ id, name }) => ({ value: id, label: format.text(name) }))}
      value={own.id}
      onChange={choose}
    />
  );
}

export function AboutSection(): ReactElement {
  const t = useTranslator(editorMessages);
  const list = useTranslator(scenarioListMessages);
  const name = useField(useDraftPart('name'));
  const objective = useField(useDraftPart('objective'));
  const level = useField(useDraftPart('level'));
  const length = useField(useDraftPart('lengthMin'));
  return (
    <Section title={t('about')} description={t('aboutHint')}>
      <Card>
        <FieldRow minWidth={300}>
          <BilingualField label={t('name')} {...name} />
          <BilingualField label={t('objective')} optional {...objective} />
        </FieldRow>
        <FieldRow minWidth={190}>
          <CareAreaSelect />
          <Select
            label={t('level')}
            options={LEVELS.map((value) => ({ value, label: list(`level.${value}`) }))}
            {...level}
          />
          <NumberField label={t('length')} unit="min" {...length} onUnreadable={length.onChange} />
        </FieldRow>
        <OutdatedCopies />
      </Card>
    </Section>
  );
}
