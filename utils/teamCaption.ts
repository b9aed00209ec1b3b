import type { Schema } from '@/types/api';

/** "14U · 2026-27", which tells apart the teams that share a club's name. */
export function getTeamCaption({ ageGroup, season }: Schema<'TeamSummary'>): string {
  return ageGroup ? `${ageGroup} · ${season}` : season;
}
