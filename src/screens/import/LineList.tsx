import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import type { Line } from './outcomeLines';
import { useShowMore } from './useShowMore';

interface LineListProps {
  title: string;
  lines: (() => Line)[];
}

export function LineList({ title, lines }: LineListProps): ReactElement | null {
  const [shown, moreButton] = useShowMore(lines);
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <Card flush>
        {shown.map((inWords, index) => {
          const line = inWords();
          return (
            <ListRow key={index} title={line.title} subtitle={line.subtitle}>
              {line.details?.map((detail) => (
                <Text key={detail}>{detail}</Text>
              ))}
            </ListRow>
          );
        })}
        {moreButton}
      </Card>
    </Section>
  );
}
