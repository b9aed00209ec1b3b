import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FORM_MAX_WIDTH, spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';
import { SUMMARY_COLUMNS, type SummaryMode } from '@/utils/statColumns';

import { StatTable, type StatRow } from './StatTable';

type SummaryTableProps = { nameHeading: string; rows: StatRow<Schema<'StatSummary'>>[] };

const MODE_OPTIONS: { value: SummaryMode; label: string }[] = [
  { value: 'averages', label: 'Averages' },
  { value: 'totals', label: 'Totals' },
];

/** Statistics over many games, with a switch between per-game averages and totals. */
export function SummaryTable({ nameHeading, rows }: SummaryTableProps) {
  const [mode, setMode] = useState<SummaryMode>('averages');
  return (
    <View style={styles.container}>
      <View style={styles.modes}>
        <SegmentedControl label="Show" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      </View>
      <StatTable nameHeading={nameHeading} columns={SUMMARY_COLUMNS[mode]} rows={rows} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  modes: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
});
