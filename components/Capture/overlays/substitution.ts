import type { LocalGame, RosterPlayer } from '@/services/playQueue/types';
import { DISPLAY_SIDES } from '@/utils/gameSides';
import { buildSubstitutionDraft } from '@/utils/scoring/buildSubstitutionDraft';
import type { PlayDraft, Side } from '@/utils/scoring/types';

type Lineups = Pick<LocalGame, 'players' | 'rosters'> & { onCourtIds: Record<Side, string[]> };

export type TeamSubstitution = Record<'onCourt' | 'bench' | 'leaving' | 'entering', RosterPlayer[]>;

/** A selected player leaves if they are on court, and enters otherwise. */
export function planSubstitution(
  { players, rosters, onCourtIds }: Lineups,
  side: Side,
  selectedIds: readonly string[],
): TeamSubstitution {
  const onCourt = players.filter(({ id }) => onCourtIds[side].includes(id));
  const bench = rosters[side].filter(({ id }) => !onCourtIds[side].includes(id));
  const isSelected = ({ id }: RosterPlayer) => selectedIds.includes(id);
  return {
    onCourt,
    bench,
    leaving: onCourt.filter(isSelected),
    entering: bench.filter(isSelected),
  };
}

/** Each team's `sub_out` plays come first, so that entering players take the freed slots. */
export function buildSubstitutionDrafts(plans: Record<Side, TeamSubstitution>): PlayDraft[] {
  return DISPLAY_SIDES.flatMap((side) => [
    ...plans[side].leaving.map((player) => buildSubstitutionDraft('sub_out', player)),
    ...plans[side].entering.map((player) => buildSubstitutionDraft('sub_in', player)),
  ]);
}
