import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RatingButtons } from '@/components/form/RatingButtons';
import { showNotice } from '@/components/overlay/notices';
import { colors, space } from '@/components/theme';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import type { CheckLine } from '@/services/reports/debriefPage';
import { useHistory } from '@/services/runtime/useHistory';

const BADGES = {
  met: { tone: 'success', icon: Check },
  notMet: { tone: 'danger', icon: X },
  notReached: { tone: 'neutral', icon: Minus },
  notRated: { tone: 'neutral', icon: Minus },
} as const;

interface CheckListProps {
  lines: CheckLine[];
  control?: (line: CheckLine) => ReactNode;
}

export function CheckList({ lines, control }: CheckListProps): ReactElement {
  return (
    <Card flush role="list">
      {lines.map((line, index) => (
        <View
          key={line.check.id}
          role="listitem"
          style={[styles.row, index > 0 && styles.ruled]}
          testID={`check-${line.check.id}`}
        >
          <Row style={styles.check}>
            <View style={styles.verdict}>
              <Badge label={line.verdictText} {...BADGES[line.verdict]} />
            </View>
            <View style={styles.texts}>
              <Text>{line.text}</Text>
              {line.evidence ? (
                <Text variant="caption" tone={line.verdict === 'notMet' ? 'danger' : 'quiet'}>
                  {line.evidence}
                </Text>
              ) : null}
            </View>
          </Row>
          {control?.(line)}
        </View>
      ))}
    </Card>
  );
}

/** The checks that the instructor ticks, during the session or at any time after it. */
export function ObservedList({
  lines,
  sessionId,
}: {
  lines: CheckLine[];
  sessionId: string;
}): ReactElement {
  const common = useTranslator(commonMessages);
  const history = useHistory();
  const rate = async ({ check }: CheckLine, met: boolean | null): Promise<void> => {
    if (check.kind !== 'observed') return;
    const { saved } = await history.observe(sessionId, {
      checkId: check.id,
      text: check.text,
      met,
    });
    if (!saved) showNotice(common('saveFailed'), { tone: 'danger' });
  };
  return (
    <CheckList
      lines={lines}
      control={(line) => (
        <RatingButtons
          subject={line.text}
          value={line.verdict === 'notRated' ? null : line.verdict === 'met'}
          onChange={(met) => rate(line, met)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  ruled: { borderTopColor: colors.line, borderTopWidth: 1 },
  check: { flex: 1, alignItems: 'flex-start', rowGap: space.xs },
  verdict: { minWidth: 116, maxWidth: '100%' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 2 },
});
