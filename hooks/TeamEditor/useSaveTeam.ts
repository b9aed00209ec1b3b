import { useServices } from '@/contexts/ServicesContext';
import { useManageMutation } from '@/hooks/Manage/useManageMutation';
import { buildTeamFields, type TeamFormValues } from '@/schemas/team';
import { createTeam, deleteLogo, updateTeam, uploadLogo } from '@/services/api/teams';
import { createFileForm } from '@/services/api/uploads';
import { ApiError, getErrorMessage } from '@/services/apiError';
import type { LocalFile } from '@/services/types';
import type { Schema } from '@/types/api';

type LogoChange = { teamId: string; file: LocalFile | null };

/** Saves the team's fields, then its logo. After a failed upload, a retry creates no second team. */
export function useSaveTeam(organizationId: string, storedTeam: Schema<'TeamRecord'> | undefined) {
  const services = useServices();
  const creation = useManageMutation(createTeam);
  const update = useManageMutation(
    (api, { id, ...fields }: Schema<'TeamFields'> & { id: string }) => updateTeam(api, id, fields),
  );
  const logoChange = useManageMutation(async (api, { teamId, file }: LogoChange) =>
    file ? uploadLogo(api, teamId, await createFileForm(services, file)) : deleteLogo(api, teamId),
  );

  async function saveLogo(team: Schema<'TeamRecord'>, logo: TeamFormValues['logo']) {
    const isUnchanged = typeof logo === 'string' || (logo === null && team.logoUrl === null);
    if (isUnchanged) return;
    await logoChange.mutateAsync({ teamId: team.id, file: logo }).catch((error: unknown) => {
      const message = `The team is saved, but its logo isn’t. ${getErrorMessage(error)}`;
      throw new ApiError({ kind: error instanceof ApiError ? error.kind : 'network', message });
    });
  }

  async function saveTeam(values: TeamFormValues) {
    const fields = buildTeamFields(values, storedTeam?.socialLinks);
    const id = storedTeam?.id ?? creation.data?.id;
    const team = id
      ? await update.mutateAsync({ ...fields, id })
      : await creation.mutateAsync({ ...fields, organizationId });
    await saveLogo(team, values.logo);
    return team;
  }

  return { saveTeam, hasLogoFailed: logoChange.isError };
}
