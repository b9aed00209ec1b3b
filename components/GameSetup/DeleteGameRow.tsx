import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { useDeleteGame } from '@/hooks/GameSetup/useGameMutations';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { goBack } from '@/utils/navigation';

type DeleteGameRowProps = {
  game: Schema<'GameRecord'>;
  /** Lets a form drop its unsaved input, so that it does not ask before closing. */
  onDeleted?: () => void;
};

export function DeleteGameRow({ game, onDeleted }: DeleteGameRowProps) {
  const deletion = useDeleteGame(game.id, () => {
    onDeleted?.();
    showToast('Game deleted');
    goBack();
  });
  const consequence =
    game.status === 'scheduled'
      ? 'It leaves both teams’ schedules and its link stops working.'
      : 'Its score, plays and stat sheets are deleted for both teams, and leave every player’s career stats.';
  return (
    <ConfirmRow
      isDestructive
      icon="trash-outline"
      title="Delete game"
      confirmation={{
        title: 'Delete this game?',
        message: `${consequence} This can’t be undone.`,
        confirmLabel: 'Delete',
        onConfirm: () => deletion.mutateAsync(),
      }}
    />
  );
}
