import type { PropsWithChildren } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { RulesSection } from '@/components/Rules/RulesSection';
import { ScorerEmailsField } from '@/components/Scorers/ScorerEmailsField';
import { Section } from '@/components/ui/Section';
import type { GameSetupOptions } from '@/hooks/GameSetup/useGameSetupOptions';
import type { GameFormValues } from '@/schemas/game';
import type { Schema } from '@/types/api';

import { MatchupSection } from './MatchupSection';
import { ScheduleSection } from './ScheduleSection';

type GameFieldsProps = PropsWithChildren<{
  form: UseFormReturn<GameFormValues>;
  options: GameSetupOptions;
  /** Absent while the game is being created. */
  game?: Schema<'GameRecord'>;
}>;

/** The fields of a new or existing game. `children` is its control for the scorer code. */
export function GameFields({ form, options, game, children }: GameFieldsProps) {
  return (
    <>
      <MatchupSection form={form} options={options} game={game} />
      <ScheduleSection form={form} events={options.events} hasStarted={game?.status === 'live'} />
      <RulesSection control={form.control} name="rules" label="Rules" />
      <Section title="Scorers" subtitle="Optional. You can always score it yourself.">
        <ScorerEmailsField control={form.control} name="scorerEmails" />
        {children}
      </Section>
    </>
  );
}
