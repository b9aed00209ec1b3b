import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';

import { EditorGate } from '@/components/Portal/EditorGate';
import { ScorerCodeControl } from '@/components/Scorers/ScorerCodeControl';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { useUpdateGame } from '@/hooks/GameSetup/useGameMutations';
import { useGameRecord } from '@/hooks/GameSetup/useGameRecord';
import { useGameSetupOptions, type GameSetupOptions } from '@/hooks/GameSetup/useGameSetupOptions';
import {
  buildGameFields,
  gameFormSchema,
  getGameFormValues,
  type GameFormValues,
} from '@/schemas/game';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { getMatchupName } from '@/utils/gameStatus';
import { goBack } from '@/utils/navigation';

import { DeleteGameRow } from './DeleteGameRow';
import { FinalGameEditor } from './FinalGameEditor';
import { GameFields } from './GameFields';
import { ResultRow } from './ResultRow';

const TITLE = 'Edit game';

type Game = Schema<'GameRecord'>;

function GameForm({ game, options }: { game: Game; options: GameSetupOptions }) {
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const update = useUpdateGame(game.id);
  const savedValues = getGameFormValues(game);
  const form = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: savedValues,
    // The record may come from the cache, so a refetch updates the untouched fields.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control: form.control });

  async function saveGame(values: GameFormValues) {
    await update.mutateAsync(buildGameFields(values));
    showToast('Changes saved');
    goBack();
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveGame} submitLabel="Save">
      {game.status === 'scheduled' && (
        <ListGroup>
          <ResultRow
            game={game}
            title="Enter result"
            description={
              isDirty ? 'Save your changes first' : 'For a forfeit, or a game nobody scored'
            }
            disabled={isDirty}
          />
        </ListGroup>
      )}
      <GameFields form={form} options={options} game={game}>
        <ScorerCodeControl
          scope={{ gameId: game.id }}
          scopeName={getMatchupName(game)}
          scorerCode={game.scorerCode}
          isInitiallyOpen={sheet === 'scorerCode'}
        />
      </GameFields>
      <ListGroup>
        <DeleteGameRow
          game={game}
          onDeleted={() => form.reset(undefined, { keepDirtyValues: false })}
        />
      </ListGroup>
    </FormScreen>
  );
}

function OpenGameEditor({ game }: { game: Game }) {
  return (
    <EditorGate title={TITLE} query={useGameSetupOptions(game.organizationId)}>
      {(options) => <GameForm game={game} options={options} />}
    </EditorGate>
  );
}

export function GameEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorGate title={TITLE} query={useGameRecord(id)}>
      {(game) =>
        game.status === 'final' ? (
          <FinalGameEditor title={TITLE} game={game} />
        ) : (
          <OpenGameEditor game={game} />
        )
      }
    </EditorGate>
  );
}
