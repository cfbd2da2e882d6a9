import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWideLayout } from '@/components/page/useWideLayout';
import { colors, space } from '@/components/theme';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Cell, Table, TableRow } from '@/services/reports/debriefTables';

interface DataTableProps {
  table: Table;
  /** The width of the rows' heads, in columns. */
  headWidth?: number;
}

function CellText({ cell: { text, differs } }: { cell: Cell }): ReactElement {
  return differs ? <Text variant="strong" tone="danger">{`≠ ${text}`}</Text> : <Text>{text}</Text>;
}

function RowHead({ row }: { row: TableRow }): ReactElement {
  return (
    <>
      <Text variant="strong">{row.head}</Text>
      {row.note ? (
        <Text variant="caption" tone="quiet">
          {row.note}
        </Text>
      ) : null}
    </>
  );
}

function Grid({ table, headWidth = 0.75 }: DataTableProps): ReactElement {
  return (
    <View role="table" aria-label={table.corner}>
      <View role="row" style={[styles.row, styles.across]}>
        {[table.corner, ...table.columns].map((head, index) => (
          <View key={head} role="columnheader" style={{ flex: index === 0 ? headWidth : 1 }}>
            <Text variant="label" tone="quiet">
              {head}
            </Text>
          </View>
        ))}
      </View>
      {table.rows.map((row, rowIndex) => (
        <View key={rowIndex} role="row" style={[styles.row, styles.across]}>
          <View role="rowheader" style={{ flex: headWidth }}>
            <RowHead row={row} />
          </View>
          {row.cells.map((cell, index) => (
            <View key={index} role="cell" style={styles.cell}>
              <CellText cell={cell} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Stack({ table }: DataTableProps): ReactElement {
  return (
    <View>
      <Text variant="label" tone="quiet">
        {table.corner}
      </Text>
      {table.rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <RowHead row={row} />
          {row.cells.map(
            (cell, index) =>
              cell.text !== '' && (
                <Row key={index} accessible style={styles.pair}>
                  <Text tone="quiet">{table.columns[index]}</Text>
                  <CellText cell={cell} />
                </Row>
              ),
          )}
        </View>
      ))}
    </View>
  );
}

/** A grid on a tablet. On a phone each row becomes a short list, so nothing scrolls sideways. */
export function DataTable(props: DataTableProps): ReactElement {
  const isWide = useWideLayout();
  return (
    <View style={styles.table}>
      {isWide ? <Grid {...props} /> : <Stack {...props} />}
      <Text variant="caption" tone="quiet">
        {props.table.caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  row: { paddingVertical: space.sm, borderBottomColor: colors.line, borderBottomWidth: 1 },
  across: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  pair: { justifyContent: 'space-between', rowGap: 0, paddingTop: 2 },
});
