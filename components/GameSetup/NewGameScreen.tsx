import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { EditorGate } from '@/components/Portal/EditorGate';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { useCreateGame } from '@/hooks/GameSetup/useGameMutations';
import { useGameSetupOptions, type GameSetupOptions } from '@/hooks/GameSetup/useGameSetupOptions';
import {
  buildGameFields,
  gameFormSchema,
  getNewGameFormValues,
  type GameFormValues,
} from '@/schemas/game';
import { showToast } from '@/store/toastStore';
import { goBack } from '@/utils/navigation';

import { GameFields } from './GameFields';

const TITLE = 'New game';

type NewGameParams = { organizationId: string; teamId?: string; eventId?: string };

function getInitialValues(options: GameSetupOptions, { teamId, eventId }: NewGameParams) {
  const event = options.events.find(({ id }) => id === eventId);
  const requestedTeam = options.teams.find(({ id }) => id === teamId);
  // The host of an event often has no team in its games.
  const defaultTeam = event ? undefined : options.teams.find(({ source }) => source === 'own');
  return getNewGameFormValues((requestedTeam ?? defaultTeam)?.id ?? null, event);
}

function NewGameForm({ options, params }: { options: GameSetupOptions; params: NewGameParams }) {
  const creation = useCreateGame();
  const form = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: getInitialValues(options, params),
  });

  async function createGame(values: GameFormValues) {
    const game = await creation.mutateAsync({
      ...buildGameFields(values),
      organizationId: options.organizationId,
      hasScorerCode: values.hasScorerCode,
    });
    showToast('Game scheduled');
    if (game.scorerCode) router.replace(`/games/${game.id}/edit?sheet=scorerCode`);
    else goBack();
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={createGame} submitLabel="Schedule game">
      <GameFields form={form} options={options}>
        <SwitchField
          control={form.control}
          name="hasScorerCode"
          label="Get a scorer code"
          hint="A link and QR code for a volunteer"
        />
      </GameFields>
    </FormScreen>
  );
}

export function NewGameScreen() {
  const params = useLocalSearchParams<NewGameParams>();
  return (
    <EditorGate title={TITLE} query={useGameSetupOptions(params.organizationId)}>
      {(options) => <NewGameForm options={options} params={params} />}
    </EditorGate>
  );
}
