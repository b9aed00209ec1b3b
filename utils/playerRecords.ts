import type { Schema } from '@/types/api';

/** The full name, or the jersey of a player who was added at the scorer's table. */
export function getFullName({ firstName, lastName, jersey }: Schema<'ImportedPlayer'>): string {
  return `${firstName} ${lastName}`.trim() || (jersey ? `#${jersey}` : 'Unnamed player');
}

export function getPublicName(
  player: Schema<'PlayerDetails'>,
  mode: Schema<'PrivacyMode'>,
): string {
  return player.publicNames[mode === 'jersey_only' ? 'jerseyOnly' : mode];
}
