import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/components/theme';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import type { DebriefPage } from '@/services/reports/debriefPage';

type TalkingPointsProps = Pick<DebriefPage, 'objective' | 'questions' | 'keyPoint'>;

export function TalkingPoints({
  objective,
  questions,
  keyPoint,
}: TalkingPointsProps): ReactElement | null {
  const t = useTranslator(debriefMessages);
  if (!objective && !keyPoint && questions.length === 0) return null;
  return (
    <Section title={t('talk')}>
      <Card style={styles.card}>
        {objective ? (
          <View>
            <Text variant="label" tone="quiet">
              {t('objective')}
            </Text>
            <Text variant="strong">{objective}</Text>
          </View>
        ) : null}
        {questions.map((question, index) => (
          <View key={index} accessible style={styles.question}>
            <Text variant="strong" tone="info" style={styles.number}>{`${index + 1}.`}</Text>
            <Text>{question}</Text>
          </View>
        ))}
        {keyPoint ? <Banner title={t('keyPoint')} message={keyPoint} /> : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  question: { flexDirection: 'row', gap: space.sm },
  number: { flexShrink: 0 },
});
