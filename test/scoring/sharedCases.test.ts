import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { HIGH_SCHOOL_RULES } from '@/test/support/scorerGame';
import { deriveGame } from '@/utils/scoring/deriveGame';
import type { GameRules, TeamState } from '@/utils/scoring/types';

import { buildPlays, type PartialPlay } from './buildPlays';

type ScoringCase = {
  name: string;
  rules?: Partial<GameRules> & { isClockTracked?: boolean };
  period?: number;
  plays: PartialPlay[];
  expected: object;
};

const CASES_DIRECTORY = join(__dirname, '../scoring-cases');
const fileNames = readdirSync(CASES_DIRECTORY).filter((name) => name.endsWith('.json'));

function describeTeam(team: TeamState) {
  return {
    ...team,
    players: team.playerLines,
    playerIds: Object.keys(team.playerLines).sort(),
    onCourt: [...team.onCourtPlayerIds].sort(),
  };
}

function deriveCase(scoringCase: ScoringCase) {
  const plays = buildPlays(scoringCase.plays);
  const { activePlays, teams } = deriveGame({
    plays,
    homeTeamId: 'home',
    awayTeamId: 'away',
    rules: { ...HIGH_SCHOOL_RULES, ...scoringCase.rules },
    tracksClock: scoringCase.rules?.isClockTracked ?? true,
    period: scoringCase.period ?? Math.max(1, ...plays.map((play) => play.period)),
  });
  return {
    playIds: activePlays.map((play) => play.id),
    home: describeTeam(teams.home),
    away: describeTeam(teams.away),
  };
}

describe.each(fileNames)('%s', (fileName) => {
  const cases: ScoringCase[] = JSON.parse(readFileSync(join(CASES_DIRECTORY, fileName), 'utf8'));

  test.each(cases)('$name', (scoringCase) => {
    expect(deriveCase(scoringCase)).toMatchObject(scoringCase.expected);
  });
});
