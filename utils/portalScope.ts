import type { Schema } from '@/types/api';

export type PortalScope = {
  organization: Schema<'OrganizationRecord'>;
  /** Null when the portal shows the whole organization. */
  team: Schema<'TeamSummary'> | null;
};

/** Resolves a stored selection. One that no longer exists falls back to the first team. */
export function findPortalScope(
  organizations: Schema<'OrganizationRecord'>[],
  selectedId: string | null,
): PortalScope | undefined {
  const scopes = organizations.flatMap((organization) =>
    [...organization.teams, null].map((team) => ({ organization, team })),
  );
  return (
    scopes.find(({ organization, team }) => (team ?? organization).id === selectedId) ?? scopes[0]
  );
}

/** "14U · 2026-27", or only the season for a team without an age group. */
export function formatTeamSeason({ ageGroup, season }: Schema<'TeamSummary'>): string {
  return ageGroup ? `${ageGroup} · ${season}` : season;
}
