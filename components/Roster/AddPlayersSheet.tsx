import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { FormSheet } from '@/components/ui/form/FormSheet';
import { useCreatePlayer } from '@/hooks/Roster/useRosterMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { playerFormSchema, type PlayerFormValues } from '@/schemas/player';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { getFullName } from '@/utils/playerRecords';

import { PlayerFields } from './PlayerFields';

const EMPTY_PLAYER: PlayerFormValues = {
  firstName: '',
  lastName: '',
  jersey: '',
  privacyMode: 'default',
};

type AddPlayersSheetProps = {
  teamId: string;
  roster: Schema<'PlayerRecord'>[];
  onClose: () => void;
};

/** Stays open after each save, with the keyboard up, so a whole roster is typed in one go. */
export function AddPlayersSheet({ teamId, roster, onClose }: AddPlayersSheetProps) {
  const creation = useCreatePlayer(teamId);
  const form = useForm({ resolver: zodResolver(playerFormSchema), defaultValues: EMPTY_PLAYER });
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmit(form, async (values) => {
    await creation.mutateAsync(values);
    form.setFocus('firstName');
    form.reset(EMPTY_PLAYER);
  });
  const rosterSize = `${formatCount(roster.length, 'player')} on the roster`;

  return (
    <FormSheet
      title="Add players"
      subtitle={creation.data ? `Added ${getFullName(creation.data)} · ${rosterSize}` : rosterSize}
      submitLabel="Add player"
      submission={submission}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <PlayerFields
        autoFocus
        form={form}
        teammates={submission.isSubmitting ? [] : roster}
        onSubmit={submission.submit}
      />
    </FormSheet>
  );
}
