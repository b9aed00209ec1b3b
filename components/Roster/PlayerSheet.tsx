import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { useDeletePlayer, useUpdatePlayer } from '@/hooks/Roster/useRosterMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { playerFormSchema } from '@/schemas/player';
import type { Schema } from '@/types/api';
import { getFullName } from '@/utils/playerRecords';

import { GuardiansSection } from './GuardiansSection';
import { PlayerFields } from './PlayerFields';

type PlayerSheetProps = {
  player: Schema<'PlayerRecord'>;
  roster: Schema<'PlayerRecord'>[];
  onClose: () => void;
};

export function PlayerSheet({ player, roster, onClose }: PlayerSheetProps) {
  const { firstName, lastName, jersey, privacyMode } = player;
  const update = useUpdatePlayer(player);
  const deletion = useDeletePlayer(player.id);
  const form = useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: { firstName, lastName, jersey, privacyMode },
  });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, (values) => update.mutateAsync(values).then(onClose));

  return (
    <FormSheet
      title={getFullName(player)}
      submitLabel="Save"
      submission={submission}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <PlayerFields
        form={form}
        teammates={roster.filter(({ id }) => id !== player.id)}
        guardianMode={player.guardianPrivacyMode}
        onSubmit={submission.submit}
      />
      <GuardiansSection player={player} />
      <ListGroup>
        <ConfirmRow
          isDestructive
          icon="trash-outline"
          title="Remove player"
          confirmation={{
            title: `Remove ${getFullName(player)}?`,
            message:
              'Their name is erased. Their plays stay in past games as “Player”. This can’t be undone.',
            confirmLabel: 'Remove',
            onConfirm: deletion.mutateAsync,
          }}
        />
      </ListGroup>
    </FormSheet>
  );
}
