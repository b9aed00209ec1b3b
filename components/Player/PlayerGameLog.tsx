import { router } from 'expo-router';

import { StatTable } from '@/components/Stats/StatTable';
import { Section } from '@/components/ui/Section';
import type { Schema } from '@/types/api';
import { formatResult, getOppositeSide, getTeam } from '@/utils/gameSides';
import { formatShortDate } from '@/utils/scheduleDates';
import { BOX_SCORE_COLUMNS } from '@/utils/statColumns';

export function PlayerGameLog({ gameLog }: { gameLog: Schema<'GameLogRow'>[] }) {
  const rows = gameLog.map(({ game, side, stats }) => ({
    key: game.id,
    name: getTeam(game, getOppositeSide(side)).name,
    caption: `${formatShortDate(game.startAt, game.timeZone)} · ${formatResult(game, side)}`,
    stats,
    onPress: () => router.push(`/g/${game.shareSlug}`),
  }));
  return (
    <Section title="Game log">
      <StatTable nameHeading="Opponent" nameWidth={140} columns={BOX_SCORE_COLUMNS} rows={rows} />
    </Section>
  );
}
