import type { Schema } from '@/types/api';

export const HIGH_SCHOOL_RULES: Schema<'GameRules'> = {
  periods: 4,
  periodMinutes: 8,
  overtimeMinutes: 4,
  oneAndOneFoulCount: null,
  bonusFoulCount: 5,
  foulOutCount: 5,
  timeoutCount: 5,
  overtimeTimeoutCount: 1,
  threePointArc: 'high_school',
};

const ROSTERS = {
  home: ['12 Maya R.', '3 Zoë K.', '7 #7', '21 Imani O.', '00 Lucía P.', '0 Priya S.', '15 Eve T.'],
  away: ['5 Nora B.', '11 Ava D.', '23 Sam W.', '30 Jade L.', '44 Tess M.', '2 Kim H.'],
};

function buildTeam(id: string, name: string, color: Schema<'TeamSummary'>['color']) {
  return { id, name, color, logoUrl: null, ageGroup: null, season: '2026-27', hasPage: true };
}

/** A scheduled game between teams "home" and "away". A player's id is "TEAM-JERSEY". */
export function buildScorerGame(
  overrides: Partial<Schema<'ScorerGame'>> = {},
): Schema<'ScorerGame'> {
  const players = Object.entries(ROSTERS).flatMap(([teamId, roster]) =>
    roster.map((text) => {
      const [jersey = '', ...nameParts] = text.split(' ');
      const displayName = nameParts.join(' ');
      return { id: `${teamId}-${jersey}`, teamId, jersey, displayName, isRemoved: false };
    }),
  );
  return {
    id: 'game-1',
    shareSlug: 'slug-1',
    gameVersion: 1,
    status: 'scheduled',
    resultType: 'plays',
    startAt: new Date().toISOString(),
    timeZone: 'UTC',
    court: null,
    event: null,
    homeTeam: buildTeam('home', 'Northside Hawks', '#1D4ED8'),
    awayTeam: buildTeam('away', 'River City Storm', '#B4410C'),
    homeScore: 0,
    awayScore: 0,
    periods: HIGH_SCHOOL_RULES.periods,
    periodMinutes: HIGH_SCHOOL_RULES.periodMinutes,
    currentPeriod: 1,
    tracksClock: true,
    tracksSubstitutions: true,
    clock: null,
    isPeriodBreak: false,
    lastActivityAt: null,
    finalizedAt: null,
    rules: HIGH_SCHOOL_RULES,
    players,
    isOperator: false,
    ...overrides,
  };
}
