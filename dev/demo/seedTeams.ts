import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { createOrganization, createTeam, type TeamWithRoster } from '../api/builders';
import { getData, type ApiUser } from '../api/client';
import { GUEST_TEAMS, HOST_TEAMS, type DemoTeam, type DemoTeamKey } from './clubs';

export type DemoTeams = Record<DemoTeamKey, TeamWithRoster>;

export async function uploadLogo(operator: ApiUser, teamId: string, logoName: string) {
  const filePath = path.join(__dirname, 'logos', `${logoName}.png`);
  const form = new FormData();
  form.append('file', await openAsBlob(filePath, { type: 'image/png' }), `${logoName}.png`);
  return getData(
    operator.api.POST('/teams/{team_id}/logo', {
      params: { path: { team_id: teamId } },
      body: { file: '' },
      bodySerializer: () => form,
    }),
  );
}

async function seedTeam(owner: ApiUser, organizationId: string, demoTeam: DemoTeam) {
  const { logoName, ...fields } = demoTeam;
  const team = await createTeam(owner, { organizationId, ...fields });
  if (logoName) await uploadLogo(owner, team.id, logoName);
  return team;
}

export async function seedTeams(
  operator: ApiUser,
  hostId: string,
  guestOperator: ApiUser,
): Promise<DemoTeams> {
  const teams: Record<string, TeamWithRoster> = {};
  for (const [key, demoTeam] of Object.entries(HOST_TEAMS)) {
    teams[key] = await seedTeam(operator, hostId, demoTeam);
  }
  for (const [key, demoTeam] of Object.entries(GUEST_TEAMS)) {
    const club = await createOrganization(guestOperator, { name: `${demoTeam.name} Basketball` });
    teams[key] = await seedTeam(guestOperator, club.id, demoTeam);
    await getData(
      operator.api.POST('/organizations/{organization_id}/invited-teams', {
        params: { path: { organization_id: hostId } },
        body: { code: teams[key].inviteCode },
      }),
    );
  }
  return teams as DemoTeams;
}
