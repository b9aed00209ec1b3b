import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { TextField } from '@/components/ui/form/TextField';
import type { GameSetupOptions } from '@/hooks/GameSetup/useGameSetupOptions';
import type { GameFormValues } from '@/schemas/game';
import type { Schema } from '@/types/api';
import { getOppositeSide, getTeam } from '@/utils/gameSides';

import { SelectedTeamRow } from './SelectedTeamRow';
import { TeamPickerSheet } from './TeamPickerSheet';

const SIDE_NAMES = { home: 'Home', away: 'Away' };

type SideFieldProps = {
  control: Control<GameFormValues>;
  side: Schema<'Side'>;
  options: GameSetupOptions;
  /** Absent while the game is being created. */
  game?: Schema<'GameRecord'>;
};

type OpponentFieldsProps = Pick<SideFieldProps, 'control' | 'side'> & { onChoose: () => void };

function OpponentFields({ control, side, onChoose }: OpponentFieldsProps) {
  const hasName = useWatch({ control, name: `${side}Opponent.name` }) !== '';
  const chooseLabel = `Choose ${side} team`;
  return (
    <>
      <TextField
        control={control}
        name={`${side}Opponent.name`}
        label={`${SIDE_NAMES[side]} team`}
        placeholder="Type a name"
        autoCapitalize="words"
        autoCorrect={false}
        accessory={
          <Button
            variant="outline"
            label="Choose"
            accessibilityLabel={chooseLabel}
            onPress={onChoose}
          />
        }
      />
      {hasName && (
        <TextField
          control={control}
          name={`${side}Opponent.jerseys`}
          label={`${SIDE_NAMES[side]} jersey numbers (optional)`}
          hint="The scorer can also add them at the table, or keep only the team’s score."
          placeholder="4 12 23 00"
          keyboardType="numbers-and-punctuation"
        />
      )}
    </>
  );
}

/** One side of the matchup: a chosen team, or an opponent typed by name. */
export function SideField({ control, side, options, game }: SideFieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control, name: `${side}TeamId` });
  const { field: nameField } = useController({ control, name: `${side}Opponent.name` });
  const { field: jerseysField } = useController({ control, name: `${side}Opponent.jerseys` });
  const eventId = useWatch({ control, name: 'eventId' });
  const otherTeamId = useWatch({ control, name: `${getOppositeSide(side)}TeamId` });
  const label = `${SIDE_NAMES[side]} team`;
  const isLocked = game?.status === 'live';
  const savedTeams = game ? [game.homeTeam, game.awayTeam] : [];
  // A team that was deleted or whose invitation was revoked is known only from the game.
  const knownTeams = [...options.teams, ...savedTeams];
  const team = isLocked ? getTeam(game, side) : knownTeams.find(({ id }) => id === field.value);
  const error = fieldState.error?.message;
  const openPicker = () => setIsPicking(true);

  function selectTeam(teamId: string | null) {
    setIsPicking(false);
    field.onChange(teamId);
  }

  function selectOpponent(name: string) {
    nameField.onChange(name);
    jerseysField.onChange('');
    selectTeam(null);
  }

  return (
    <>
      {team ? (
        <FieldFrame label={label} error={error}>
          <SelectedTeamRow label={label} team={team} isLocked={isLocked} onPress={openPicker} />
        </FieldFrame>
      ) : (
        <OpponentFields control={control} side={side} onChoose={openPicker} />
      )}
      {!team && error && <FieldFrame error={error} />}
      <TeamPickerSheet
        title={label}
        isOpen={isPicking}
        options={options}
        eventId={eventId}
        savedTeamIds={savedTeams.map(({ id }) => id)}
        selectedTeamId={field.value}
        excludedTeamId={otherTeamId}
        onClose={() => setIsPicking(false)}
        onSelect={selectTeam}
        onSelectOpponent={selectOpponent}
      />
    </>
  );
}
