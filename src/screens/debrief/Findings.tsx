import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/components/theme';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TONE_ICONS } from '@/components/ui/toneIcons';
import type { Severity } from '@/services/debrief/findings/finding';
import { useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import type { DebriefPage, FindingLine } from '@/services/reports/debriefPage';

import { FirstFew } from './FirstFew';

const TONES: Record<Severity, Tone> = {
  error: 'danger',
  risk: 'caution',
  caught: 'info',
  note: 'neutral',
  good: 'success',
};

function FindingItem({ line, isFirst }: { line: FindingLine; isFirst: boolean }): ReactElement {
  const tone = TONES[line.severity];
  const ToneIcon = TONE_ICONS[tone];
  return (
    <View
      style={[styles.finding, isFirst && { backgroundColor: tones[tone].ground }]}
      testID="finding"
    >
      <ToneIcon size={22} color={tones[tone].ink} />
      <View style={styles.texts}>
        <Text variant="strong" style={isFirst && styles.first}>
          {line.sentence}
        </Text>
        {line.more ? <Text>{line.more}</Text> : null}
        {line.tag ? (
          <Text variant="label" tone={tone}>
            {line.tag}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Findings({
  findings,
  figures,
}: Pick<DebriefPage, 'findings' | 'figures'>): ReactElement {
  const t = useTranslator(debriefMessages);
  return (
    <Section title={t('findings')}>
      <Card style={styles.list}>
        <FirstFew items={findings}>
          {(lines) =>
            lines.map((line, index) => (
              <FindingItem key={index} line={line} isFirst={index === 0} />
            ))
          }
        </FirstFew>
      </Card>
      <Row style={styles.figures}>
        {figures.map(({ value, label }) => (
          <Card key={label} accessible style={styles.figure}>
            <Text variant="figure" style={styles.value}>
              {value}
            </Text>
            <Text variant="caption" tone="quiet">
              {label}
            </Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.xs, gap: 0 },
  finding: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
  first: { fontSize: 19 },
  figures: { alignItems: 'stretch' },
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 0, paddingVertical: space.md },
  value: { fontSize: 24 },
});
