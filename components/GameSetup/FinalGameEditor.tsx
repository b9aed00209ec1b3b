import { router } from 'expo-router';

import { GameCard } from '@/components/Game/GameCard';
import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useRemoveResult } from '@/hooks/GameSetup/useGameMutations';
import type { Schema } from '@/types/api';

import { DeleteGameRow } from './DeleteGameRow';
import { ResultRow } from './ResultRow';

type Game = Schema<'GameRecord'>;

function EnteredResultActions({ game }: { game: Game }) {
  const removal = useRemoveResult(game.id);
  return (
    <ListGroup>
      <ResultRow game={game} title="Change result" />
      <ConfirmRow
        icon="arrow-undo-outline"
        title="Remove result"
        description="Puts the game back on the schedule"
        confirmation={{
          title: 'Remove this result?',
          message: 'The game goes back on the schedule, ready to be scored or rescheduled.',
          confirmLabel: 'Remove',
          onConfirm: () => removal.mutateAsync(),
        }}
      />
    </ListGroup>
  );
}

/** A final game's setup is read-only, so its editor offers only what can still be done. */
export function FinalGameEditor({ title, game }: { title: string; game: Game }) {
  return (
    <Screen title={title}>
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
        <GameCard game={game} />
        <Notice message="This game is final, so its teams, time and rules are locked." />
        {game.resultType === 'plays' ? (
          <ListGroup>
            <ListRow
              icon="lock-open-outline"
              title="Review or reopen"
              description="Reopen it to correct plays or change its setup"
              onPress={() => router.push(`/score/${game.id}/finalize`)}
            />
          </ListGroup>
        ) : (
          <EnteredResultActions game={game} />
        )}
        <ListGroup>
          <DeleteGameRow game={game} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
