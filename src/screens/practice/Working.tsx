import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/components/theme';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Format } from '@/services/i18n/format';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { practiceFeedbackMessages } from '@/services/i18n/messages/practiceFeedback';
import type { Brief } from '@/services/practice/brief';
import { isRounded, type Term, type WorkedLine } from '@/services/practice/unitCancelling';
import { workingOf } from '@/services/practice/working';

/** The arithmetic as a textbook sets it: fractions, with the units that cancel struck out. */
export function Working({ brief }: { brief: Brief }): ReactElement[] {
  const t = useTranslator(practiceFeedbackMessages);
  return workingOf(brief).map(({ goal, lines }) => (
    <Section key={goal} title={t(`goal.${goal}`)}>
      {lines.map((line) => (
        <Line key={line.purpose} line={line} isLast={line === lines.at(-1)} />
      ))}
    </Section>
  ));
}

function spokenTerm({ value, units }: Term, format: Format, over: string): string {
  const words = units.map(({ unit }) => format.unit(unit)).join(` ${over} `);
  return value === null ? words : `${format.number(value)} ${words}`.trim();
}

function Line({ line, isLast }: { line: WorkedLine; isLast: boolean }): ReactElement {
  const t = useTranslator(practiceFeedbackMessages);
  const format = useFormat();
  const { purpose, operands, operator, result, shown } = line;
  const sign = isRounded(line) ? '≈' : '=';
  const answer = format.quantity(shown, result.unit);
  const over = t('spokenOver');
  const sum = operands
    .map(({ top, bottom }) => (bottom ? [top, bottom] : [top]))
    .map((terms) => terms.map((term) => spokenTerm(term, format, over)).join(` ${over} `))
    .join(` ${operator} `);
  const cancelled = operands.flatMap(({ top }) => top.units.filter((each) => each.cancelled));
  const units = cancelled.map(({ unit }) => format.unit(unit)).join(', ');
  const spoken = `${sum} ${sign} ${answer}. ${units && t('spokenCancels', { units })}`.trim();

  return (
    <View style={styles.line}>
      <Text variant="caption" tone="quiet">
        {t(`purpose.${purpose}`)}
      </Text>
      <View accessible role="img" aria-label={spoken} style={[styles.row, styles.sum]}>
        {operands.map(({ top, bottom }, index) => (
          <Fragment key={index}>
            {index > 0 && <Text>{operator}</Text>}
            <View>
              <TermView {...top} />
              {bottom && <View style={styles.bar} />}
              {bottom && <TermView {...bottom} />}
            </View>
          </Fragment>
        ))}
        <View style={styles.row}>
          <Text>{sign}</Text>
          <Text variant="strong" style={isLast && styles.answer}>
            {answer}
          </Text>
        </View>
      </View>
    </View>
  );
}

function TermView({ value, units }: Term): ReactElement {
  const format = useFormat();
  // `1 unit`, but `2 units`.
  const spelled = (unit: string): string =>
    value === null ? format.unit(unit) : (format.quantity(value, unit).split(' ').at(-1) ?? unit);
  return (
    <View style={styles.term}>
      {value !== null && <Text>{format.number(value)}</Text>}
      {units.map(({ unit, cancelled }, index) => (
        <Fragment key={unit}>
          {index > 0 && <Text>·</Text>}
          <View>
            <Text tone={cancelled ? 'quiet' : 'ink'}>{spelled(unit)}</Text>
            {cancelled && <View style={[styles.stroke, unit.length > 3 && styles.flatter]} />}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  sum: { flexWrap: 'wrap', rowGap: space.xs },
  term: { flexDirection: 'row', justifyContent: 'center', gap: space.xs, paddingHorizontal: 2 },
  bar: { height: 1.5, marginVertical: 1, backgroundColor: colors.ink },
  stroke: {
    position: 'absolute',
    top: '52%',
    left: -2,
    right: -2,
    height: 1.5,
    backgroundColor: colors.brand,
    transform: [{ rotate: '-20deg' }],
  },
  flatter: { transform: [{ rotate: '-9deg' }] },
  answer: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.brandTint,
  },
});
