import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { fonts, MIN_TOUCH_TARGET, spacing } from '@/constants/tokens';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsTablet } from '@/hooks/useIsTablet';
import { describeStats, type StatColumn } from '@/utils/statColumns';

import { ColumnScroller } from './ColumnScroller';
import { StatTableNameCell, type StatRowName } from './StatTableNameCell';
import { MAX_TABLE_FONT_SCALE, useStatTableStyles } from './statTableStyles';

export type StatRow<Stats> = StatRowName & { key: string; stats: Stats };

type StatTableProps<Stats> = {
  nameHeading: string;
  columns: StatColumn<Stats>[];
  rows: StatRow<Stats>[];
  /** The name column's width on a phone. */
  nameWidth?: number;
  titleBar?: ReactNode;
};

const HEADING_HEIGHT = 32;
const TABLET_EXTRA_NAME_WIDTH = 32;

function getRowSubject({ name, jersey, caption, isOnCourt }: StatRowName): string {
  return [name, jersey && `number ${jersey}`, caption, isOnCourt && 'on court']
    .filter(Boolean)
    .join(', ');
}

/** A table whose name column stays fixed while the statistics scroll sideways. */
export function StatTable<Stats>(props: StatTableProps<Stats>) {
  const { nameHeading, columns, rows, nameWidth = 124, titleBar } = props;
  const tableStyles = useStatTableStyles();
  const scale = useFontScale(MAX_TABLE_FONT_SCALE);
  const nameColumnWidth = nameWidth * scale + (useIsTablet() ? TABLET_EXTRA_NAME_WIDTH : 0);

  // The two halves are separate views, and stay aligned because their rows share these styles.
  const headingStyle = [tableStyles.row, { height: HEADING_HEIGHT * scale }];
  const getRowStyle = (row: StatRowName, index: number) => [
    tableStyles.row,
    { height: MIN_TOUCH_TARGET * scale },
    index % 2 === 0 && tableStyles.stripedRow,
    row.isTotal && tableStyles.totalRow,
  ];
  const getCellProps = ({ width }: StatColumn<Stats>, isBold?: boolean) => ({
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE,
    style: [styles.cell, { width: width * scale }, isBold && styles.boldCell],
  });

  return (
    <Panel>
      {titleBar}
      <View style={styles.halves}>
        <View style={{ width: nameColumnWidth }}>
          <View aria-hidden style={[headingStyle, tableStyles.nameCell]}>
            <AppText
              variant="overline"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            >
              {nameHeading}
            </AppText>
          </View>
          {rows.map((row, index) => (
            <StatTableNameCell
              key={row.key}
              row={row}
              sentence={describeStats(getRowSubject(row), columns, row.stats)}
              style={[getRowStyle(row, index), tableStyles.nameCell]}
            />
          ))}
        </View>
        <ColumnScroller>
          <View style={[headingStyle, styles.cells]}>
            {columns.map((column) => (
              <AppText
                key={column.label}
                variant="overline"
                color="textSecondary"
                {...getCellProps(column)}
              >
                {column.label}
              </AppText>
            ))}
          </View>
          {rows.map((row, index) => (
            <View key={row.key} style={[getRowStyle(row, index), styles.cells]}>
              {columns.map((column) => (
                <AppText
                  key={column.label}
                  variant="cell"
                  {...getCellProps(column, row.isTotal || column.isEmphasized)}
                >
                  {column.format(row.stats)}
                </AppText>
              ))}
            </View>
          ))}
        </ColumnScroller>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row' },
  cells: { paddingRight: spacing.xs },
  cell: { flexGrow: 1, textAlign: 'center' },
  boldCell: { fontFamily: fonts.bold },
});
