import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/ui/form/FormScreen';
import { useSaveTeam } from '@/hooks/TeamEditor/useSaveTeam';
import { teamFormSchema, type TeamFormValues } from '@/schemas/team';
import { selectPortalScope } from '@/store/portalStore';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { returnToPortal } from '@/utils/navigation';

import { InviteCodeSection } from './InviteCodeSection';
import { TeamActions } from './TeamActions';
import { TeamFields } from './TeamFields';

type TeamFormProps = {
  organizationId: string;
  /** Absent while the team is being created. */
  team?: Schema<'TeamRecord'>;
  initialValues: TeamFormValues;
  /** Shown above the fields. */
  notice?: ReactNode;
};

export function TeamForm({ organizationId, team, initialValues, notice }: TeamFormProps) {
  const { saveTeam, hasLogoFailed } = useSaveTeam(organizationId, team);
  const form = useForm({
    resolver: zodResolver(teamFormSchema),
    mode: 'onTouched',
    defaultValues: initialValues,
    // The record may come from the stored cache, so a refetch updates the untouched fields.
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const saveLabel = team ? 'Save' : 'Create team';

  async function submitTeam(values: TeamFormValues) {
    const savedTeam = await saveTeam(values);
    selectPortalScope(savedTeam.id);
    showToast(team ? 'Changes saved' : 'Team created');
    returnToPortal();
  }

  return (
    <FormScreen
      title={team ? 'Edit team' : 'New team'}
      form={form}
      onSubmit={submitTeam}
      submitLabel={hasLogoFailed ? 'Try again' : saveLabel}
    >
      {notice}
      <TeamFields control={form.control} />
      {team && <InviteCodeSection team={team} />}
      {team && <TeamActions team={team} form={form} />}
    </FormScreen>
  );
}
