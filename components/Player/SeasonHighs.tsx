import { StyleSheet } from 'react-native';

import { StatStrip } from '@/components/Stats/StatStrip';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';

const STATS = ['points', 'rebounds', 'assists', 'steals'] as const;

export function SeasonHighs({ gameLog }: { gameLog: Schema<'GameLogRow'>[] }) {
  const highs = STATS.map((stat) => ({
    label: stat,
    spokenLabel: `Most ${stat} in a game`,
    value: String(Math.max(0, ...gameLog.map(({ stats }) => stats[stat]))),
  }));
  return (
    <Section title="Season highs">
      <Panel style={styles.panel}>
        <StatStrip stats={highs} />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: spacing.md } });
