import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BilingualField } from '@/components/form/BilingualField';
import { space } from '@/components/theme';
import { Section } from '@/components/ui/Section';
import { useTranslator } from '@/services/i18n/hooks';
import { editorMessages } from '@/services/i18n/messages/editor';
import { NO_TEXT, type Bilingual } from '@/utils/bilingual';

import { AddButton } from './AddButton';
import { CheckList } from './checks/CheckList';
import { Disclosure } from './Disclosure';
import { useDraftPart } from './editorContext';
import { itemsOf, type ItemPart } from './fields/part';
import { useField } from './fields/useFields';
import { RemoveButton } from './Group';

function Question({ name, ...part }: ItemPart<Bilingual> & { name: string }): ReactElement {
  const text = useField(part);
  return (
    <View style={styles.question}>
      <BilingualField label={name} style={styles.text} {...text} />
      <RemoveButton name={name} onRemove={part.onRemove} />
    </View>
  );
}

function Discussion(): ReactElement {
  const t = useTranslator(editorMessages);
  const questions = useDraftPart('questions');
  const keyPoint = useDraftPart('keyPoint');
  const keyPointField = useField(keyPoint);
  const count = questions.value.length;
  return (
    <Disclosure
      title={t('discussion')}
      summary={t('questionCount', { count })}
      faults={[...questions.faults, ...keyPoint.faults]}
    >
      {itemsOf(questions).map((question, index) => (
        <Question key={index} name={t('question', { position: index + 1 })} {...question} />
      ))}
      <AddButton
        label={t('addQuestion')}
        count={count}
        onPress={() => questions.onChange([...questions.value, NO_TEXT])}
      />
      <BilingualField label={t('keyPoint')} optional multiline {...keyPointField} />
    </Disclosure>
  );
}

export function DebriefSection(): ReactElement {
  const t = useTranslator(editorMessages);
  return (
    <Section title={t('debrief')} description={t('debriefHint')}>
      <CheckList />
      <Discussion />
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  text: { flex: 1 },
});
