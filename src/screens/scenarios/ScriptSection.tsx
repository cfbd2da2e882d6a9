import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/components/theme';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { keepUnits } from '@/utils/keepUnits';

import type { ScriptPart } from './scriptWords';

interface ScriptSectionProps {
  title: string;
  parts: ScriptPart[];
}

function Part({ title, lines, faults }: ScriptPart): ReactElement {
  return (
    <View style={styles.part}>
      <Text variant="label" tone="info">
        {title}
      </Text>
      {lines.map((line, index) => (
        <Text key={index}>{keepUnits(line)}</Text>
      ))}
      {faults?.map((fault) => (
        <Badge key={fault} tone="caution" label={fault} />
      ))}
    </View>
  );
}

export function ScriptSection({ title, parts }: ScriptSectionProps): ReactElement | null {
  if (parts.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {parts.map((part) => (
          <Part key={part.title} {...part} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.sm },
});
