import { Section } from '@/components/ui/Section';
import type { Schema } from '@/types/api';

import { PortalGameCard } from './PortalGameCard';

export function AssignedGames({ games }: { games: Schema<'GameSummary'>[] }) {
  if (games.length === 0) return null;
  return (
    <Section title="Your games to score" subtitle="Saved on this device, so they open offline">
      {games.map((game) => (
        <PortalGameCard key={game.id} game={game} canScore />
      ))}
    </Section>
  );
}
