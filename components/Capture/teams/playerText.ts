import type { RosterPlayer } from '@/services/playQueue/types';
import { formatCount } from '@/utils/formatCount';
import { formatNameWithJersey } from '@/utils/playerNames';
import type { StatLine } from '@/utils/scoring/types';

export function getShortName({ jersey, displayName }: RosterPlayer): string {
  return jersey === '' ? displayName : `#${jersey}`;
}

/** Names a player, or the team itself when `player` is null, for screen readers. */
export function getTargetLabel(player: RosterPlayer | null, teamName: string): string {
  return `${player ? formatNameWithJersey(player) : 'Team'}, ${teamName}`;
}

export type FoulStatus = 'clear' | 'trouble' | 'out';

export function getFoulStatus(foulCount: number, foulOutCount: number): FoulStatus {
  if (foulCount >= foulOutCount) return 'out';
  return foulCount > 0 && foulCount === foulOutCount - 1 ? 'trouble' : 'clear';
}

/** The text of a tile's red badge, if the player has fouled out or is one foul away. */
export function getFoulWarning(foulCount: number, foulOutCount: number): string | undefined {
  const warnings = { clear: undefined, trouble: `${foulCount}F`, out: 'Out' };
  return warnings[getFoulStatus(foulCount, foulOutCount)];
}

/** "18 points, 1 foul", for screen readers. */
export function describeStatLine(
  { points, fouls }: Pick<StatLine, 'points' | 'fouls'>,
  foulOutCount: number,
): string {
  const suffix = getFoulStatus(fouls, foulOutCount) === 'out' ? ', fouled out' : '';
  return `${formatCount(points, 'point')}, ${formatCount(fouls, 'foul')}${suffix}`;
}
