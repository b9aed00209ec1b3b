import type { UseFormReturn } from 'react-hook-form';

import { Section } from '@/components/ui/Section';
import type { GameSetupOptions } from '@/hooks/GameSetup/useGameSetupOptions';
import type { GameFormValues } from '@/schemas/game';
import type { Schema } from '@/types/api';

import { SideField } from './SideField';

type MatchupSectionProps = {
  form: UseFormReturn<GameFormValues>;
  options: GameSetupOptions;
  game?: Schema<'GameRecord'>;
};

export function MatchupSection({ form, options, game }: MatchupSectionProps) {
  const hasStarted = game?.status === 'live';

  function swapSides() {
    const { homeTeamId, homeOpponent, awayTeamId, awayOpponent } = form.getValues();
    const setOptions = { shouldDirty: true };
    // Copied first, because the form updates its nested objects in place.
    const opponents = { home: { ...homeOpponent }, away: { ...awayOpponent } };
    form.setValue('homeTeamId', awayTeamId, setOptions);
    form.setValue('homeOpponent', opponents.away, setOptions);
    form.setValue('awayTeamId', homeTeamId, setOptions);
    form.setValue('awayOpponent', opponents.home, setOptions);
    form.clearErrors();
  }

  return (
    <Section
      title="Teams"
      subtitle={hasStarted ? 'Teams can’t change after tip-off' : undefined}
      action={hasStarted ? undefined : { label: 'Swap home and away', onPress: swapSides }}
    >
      <SideField control={form.control} side="home" options={options} game={game} />
      <SideField control={form.control} side="away" options={options} game={game} />
    </Section>
  );
}
