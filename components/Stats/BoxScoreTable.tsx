import type { Schema } from '@/types/api';
import { getJerseyBesideName } from '@/utils/playerNames';
import { BOX_SCORE_COLUMNS } from '@/utils/statColumns';

import { StatTable, type StatRow } from './StatTable';
import { TeamTitleBar, type TitledTeam } from './TeamTitleBar';

type StatLine = Schema<'StatLine'>;

type BoxScoreTableProps = {
  team: TitledTeam;
  players: Schema<'BoxScorePlayer'>[];
  /** The plays that belong to no player. Null leaves out the Team row. */
  teamStats: StatLine | null;
  totals: StatLine;
  onPlayerPress?: (playerId: string) => void;
};

export function BoxScoreTable(props: BoxScoreTableProps) {
  const { team, players, teamStats, totals, onPlayerPress } = props;
  const rows: StatRow<StatLine>[] = [
    ...players.map((player) => ({
      key: player.id,
      name: player.displayName,
      jersey: getJerseyBesideName(player),
      isOnCourt: player.isOnCourt,
      stats: player.stats,
      onPress: onPlayerPress && (() => onPlayerPress(player.id)),
    })),
    ...(teamStats ? [{ key: 'team', name: 'Team', jersey: '', stats: teamStats }] : []),
    { key: 'totals', name: 'Totals', isTotal: true, stats: totals },
  ];
  return (
    <StatTable
      titleBar={<TeamTitleBar team={team} />}
      nameHeading="Player"
      columns={BOX_SCORE_COLUMNS}
      rows={rows}
    />
  );
}
