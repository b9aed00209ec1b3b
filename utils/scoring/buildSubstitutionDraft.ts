import type { PlayDraft } from './types';

export function buildSubstitutionDraft(
  type: 'sub_in' | 'sub_out',
  player: { id: string; teamId: string },
): PlayDraft {
  return { type, teamId: player.teamId, playerId: player.id };
}
