import { Columns } from '@/components/Browse/Columns';
import { ShotChart } from '@/components/Shots/ShotChart';
import { SeasonHighlights } from '@/components/Stats/SeasonHighlights';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

import { PlayerCareer } from './PlayerCareer';
import { PlayerGameLog } from './PlayerGameLog';
import { SeasonHighs } from './SeasonHighs';

export function PlayerStats({ player }: { player: Schema<'PlayerPage'> }) {
  const { team, gameLog, shots } = player;
  const seasonStats = player.seasons.find(({ playerId }) => playerId === player.id)?.stats;
  if (!seasonStats) {
    return (
      <>
        <StateView
          icon="stats-chart-outline"
          title="No stats this season yet"
          message="Stats appear after this player’s first finished game."
        />
        <PlayerCareer player={player} />
      </>
    );
  }
  return (
    <>
      <Columns>
        <>
          <Section
            title="Season averages"
            subtitle={`${team.season} · ${formatCount(seasonStats.gamesPlayed, 'game')}`}
          >
            <SeasonHighlights {...seasonStats} />
          </Section>
          <SeasonHighs gameLog={gameLog} />
          <PlayerCareer player={player} />
        </>
        {shots.length > 0 && (
          <Section
            title="Shot chart"
            subtitle={`${team.season} · ${formatCount(shots.length, 'shot')}`}
          >
            <ShotChart shots={shots} color={team.color} arc={player.threePointArc} />
          </Section>
        )}
      </Columns>
      <PlayerGameLog gameLog={gameLog} />
    </>
  );
}
