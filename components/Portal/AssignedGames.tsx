import { Section } from '@/components/ui/Section';
import type { Schema } from '@/types/api';

import { PortalGameCard } from './PortalGameCard';

type AssignedGamesProps = { games: Schema<'GameSummary'>[] };

function GameGroup({
  games,
  ...heading
}: AssignedGamesProps & { title: string; subtitle?: string }) {
  if (games.length === 0) return null;
  return (
    <Section {...heading}>
      {games.map((game) => (
        <PortalGameCard key={game.id} game={game} canScore />
      ))}
    </Section>
  );
}

export function AssignedGames({ games }: AssignedGamesProps) {
  return (
    <>
      <GameGroup
        title="Your games to score"
        subtitle="Saved on this device, so they open offline"
        games={games.filter(({ status }) => status !== 'final')}
      />
      <GameGroup title="Finished games" games={games.filter(({ status }) => status === 'final')} />
    </>
  );
}
