import Shuffle from 'lucide-react-native/icons/shuffle';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/form/Checkbox';
import { InstructorPage } from '@/components/page/InstructorPage';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { practiceMessages } from '@/services/i18n/messages/practice';
import { setWorkMessages } from '@/services/i18n/messages/setWork';
import { sourcesFor, type OrderBook } from '@/services/practice/orderBook';
import {
  exercisesOf,
  makeCode,
  spacedCode,
  variantOf,
  VARIANTS,
} from '@/services/practice/setWork';
import { SET_SKILLS, type SetSkill } from '@/services/practice/skills';
import { answerInWords, briefInWords, givensInWords } from '@/services/reports/practiceOrderWords';
import { useRuntime, useServices, useSettings } from '@/services/runtime/hooks';
import { readOrderBook } from '@/services/runtime/practice/practiceRecords';
import { useStored } from '@/services/runtime/useStored';

export function SetWorkScreen(): ReactElement {
  const t = useTranslator(setWorkMessages);
  const common = useTranslator(commonMessages);
  const { library } = useRuntime();
  const load = useCallback(() => readOrderBook(library), [library]);
  const { status, value: book, retry } = useStored('library', load);
  return (
    <InstructorPage title={t('title')} maxWidth={760}>
      {status === 'loading' && <Loading />}
      {status === 'failed' && (
        <Banner
          tone="danger"
          message={t('loadFailed')}
          action={{ label: common('tryAgain'), onPress: retry }}
        />
      )}
      {status === 'ready' && book && <CodeMaker key={book.fingerprint} book={book} />}
    </InstructorPage>
  );
}

function CodeMaker({ book }: { book: OrderBook }): ReactElement {
  const t = useTranslator(setWorkMessages);
  const practice = useTranslator(practiceMessages);
  const { clock } = useServices();
  const practiceEnabled = useSettings((settings) => settings.practiceEnabled);
  const [skills, setSkills] = useState<SetSkill[]>([]);
  const [variant, setVariant] = useState(() => Math.floor(clock.wallMs()) % VARIANTS);
  const code = skills.length > 0 && makeCode(book, skills, variant);
  const choose = (skill: SetSkill, chosen: boolean): void =>
    setSkills(chosen ? [...skills, skill] : skills.filter((each) => each !== skill));
  const offered = SET_SKILLS.filter((skill) => sourcesFor(book, skill).length > 0);
  const lacking = SET_SKILLS.filter((skill) => !offered.includes(skill));

  return (
    <>
      <Section title={t('skills')} description={t('skillsHint')}>
        <Card style={styles.skills}>
          {offered.map((skill) => (
            <View key={skill} style={styles.skill}>
              <Checkbox
                label={practice(`skill.${skill}`)}
                value={skills.includes(skill)}
                onChange={(chosen) => choose(skill, chosen)}
              />
            </View>
          ))}
        </Card>
        {lacking.length > 0 && (
          <Banner
            title={practice('noSuitableDrug')}
            message={lacking.map((skill) => practice(`skill.${skill}`)).join(', ')}
          />
        )}
      </Section>
      <Section title={practice('code')} description={t(code ? 'howTo' : 'chooseSkill')}>
        {code && (
          <Card>
            <Row style={styles.code}>
              <Text selectable variant="figure" role="status" testID="set-work-code">
                {spacedCode(code)}
              </Text>
              <Button
                icon={Shuffle}
                label={t('anotherSet')}
                onPress={() => setVariant(variantOf(code) + 1)}
              />
            </Row>
            <Text tone="quiet">{t('sameLibrary')}</Text>
          </Card>
        )}
        {!practiceEnabled && <Banner tone="caution" message={t('practiceOff')} />}
      </Section>
      {code && <AnswerKey book={book} code={code} />}
    </>
  );
}

function AnswerKey({ book, code }: { book: OrderBook; code: string }): ReactElement {
  const t = useTranslator(setWorkMessages);
  const practice = useTranslator(practiceMessages);
  const locale = useLocale();
  return (
    <Section title={t('orders')}>
      <Card flush>
        {exercisesOf(book, code).map(({ brief }, index) => (
          <ListRow
            key={index}
            title={`${index + 1}. ${briefInWords(brief, locale)}`}
            subtitle={`${practice(`skill.${brief.skill}`)} · ${givensInWords(brief, locale)}`}
          >
            <Text tone="info">{answerInWords(brief, locale)}</Text>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  skills: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0 },
  skill: { width: 320, maxWidth: '100%' },
  code: { justifyContent: 'space-between' },
});
