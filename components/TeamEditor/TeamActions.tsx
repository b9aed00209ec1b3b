import { useFormState, type UseFormReturn } from 'react-hook-form';

import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useDeleteTeam, useStartNextSeason } from '@/hooks/TeamEditor/useTeamMutations';
import type { TeamFormValues } from '@/schemas/team';
import { selectPortalScope } from '@/store/portalStore';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';
import { returnToPortal } from '@/utils/navigation';

const DELETION_MESSAGE =
  'Its roster and page are deleted. Opponents keep their games and stats. This can’t be undone.';

type TeamActionsProps = { team: Schema<'TeamRecord'>; form: UseFormReturn<TeamFormValues> };

export function TeamActions({ team, form }: TeamActionsProps) {
  const { isDirty } = useFormState({ control: form.control });
  const nextSeason = useStartNextSeason(team.id);
  const deletion = useDeleteTeam(team.id, () => {
    form.reset(undefined, { keepDirtyValues: false });
    showToast(`${team.name} is deleted`);
    returnToPortal();
  });
  const confirmationText = team.finalGameCount > 0 ? team.name : undefined;

  async function startNextSeason() {
    const nextTeam = await nextSeason.mutateAsync();
    selectPortalScope(nextTeam.id);
    showToast(`The ${nextTeam.season} season is ready`);
    returnToPortal();
  }

  return (
    <Section title="After the season">
      <ListGroup>
        <ConfirmRow
          icon="calendar-outline"
          title="Start next season"
          description={isDirty ? 'Save your changes first' : 'Copies the team and its roster'}
          disabled={isDirty}
          confirmation={{
            title: 'Start next season?',
            message:
              'Players keep their career stats, guardians and privacy settings. This season stays as it is.',
            confirmLabel: 'Start season',
            onConfirm: startNextSeason,
          }}
        />
        <ConfirmRow
          isDestructive
          icon="trash-outline"
          title="Delete team"
          confirmation={{
            title: `Delete ${team.name}?`,
            message: confirmationText
              ? `This team has ${formatCount(team.finalGameCount, 'final game')}. ${DELETION_MESSAGE}`
              : DELETION_MESSAGE,
            confirmationText,
            confirmLabel: 'Delete',
            onConfirm: () => deletion.mutateAsync(confirmationText ?? ''),
          }}
        />
      </ListGroup>
    </Section>
  );
}
