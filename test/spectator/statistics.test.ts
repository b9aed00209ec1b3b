import { groupGamesByCourt } from '@/utils/eventCourts';
import { countLeadChanges, getLargestLeads } from '@/utils/leadChart';
import { getZoneTotals, selectShots } from '@/utils/shotZones';
import { BOX_SCORE_COLUMNS } from '@/utils/statColumns';
import { formatPercentage, formatSigned } from '@/utils/statFormat';
import { compareTeams } from '@/utils/teamComparison';

import { buildFeedRow, buildGame, buildStatLine } from './support/games';

function buildLeadHistory(homeLeads: number[]): [number, number][] {
  return homeLeads.map((homeLead, index) => [index * 30, homeLead]);
}

test('the box score has the specified columns in order', () => {
  expect(BOX_SCORE_COLUMNS.map(({ label }) => label).join(' ')).toBe(
    'PTS FG 3P FT REB AST STL BLK TO PF MIN +/- CHG DEFL',
  );
});

test('a percentage without attempts is a dash', () => {
  expect(formatPercentage({ made: 0, attempted: 0 })).toBe('–');
});

test.each([
  [4, '+4.0'],
  [-2.5, '−2.5'],
  [-0.04, '0.0'],
  [null, '–'],
])('a plus/minus of %p reads "%s"', (value, expectedText) => {
  expect(formatSigned(value, 1)).toBe(expectedText);
});

test('effective field goal percentage counts a three as one and a half makes', () => {
  const stats = buildStatLine({ fg2Made: 2, fg2Attempted: 6, fg3Made: 2, fg3Attempted: 4 });

  const row = compareTeams(stats, buildStatLine()).find(({ label }) => label === 'Effective FG%');

  expect(row?.away.text).toBe('50%');
});

test('the team with more turnovers compares worse', () => {
  const rows = compareTeams(buildStatLine({ turnovers: 12 }), buildStatLine({ turnovers: 6 }));

  expect(rows.find(({ label }) => label === 'Turnovers')).toMatchObject({
    away: { isWorse: true, barRatio: 1 },
    home: { isWorse: false, barRatio: 0.5 },
  });
});

test('a tie between two leads of one team is no lead change', () => {
  expect(countLeadChanges(buildLeadHistory([2, 0, 3, 0, -2, 1]))).toBe(2);
});

test('a team that never led has a largest lead of zero', () => {
  expect(getLargestLeads(buildLeadHistory([2, 7, 4]))).toEqual({ home: 7, away: 0 });
});

test('shots are filtered by team, player and period', () => {
  const shot = { playerId: 'maya', period: 2, x: 0.5 };
  const plays = [
    buildFeedRow('Match', shot),
    buildFeedRow('Other team', { ...shot, side: 'away' }),
    buildFeedRow('Other player', { ...shot, playerId: 'zoe' }),
    buildFeedRow('Other period', { ...shot, period: 1 }),
    buildFeedRow('Free throw', { ...shot, type: 'ft_made' }),
  ];

  expect(selectShots(plays, { side: 'home', playerId: 'maya', period: 2 })).toHaveLength(1);
});

test('twos without a location get their own zone total', () => {
  const totals = getZoneTotals([{ isMade: true, x: null, y: null, zone: null }]);

  expect(totals.at(-1)).toEqual({ name: 'Other twos', shooting: { made: 1, attempted: 1 } });
});

test('games are grouped in the order of the event’s courts, unassigned ones last', () => {
  const games = [null, 'Annex', 'Main'].map((court) => buildGame({ court }));

  const groups = groupGamesByCourt({ courts: ['Main', 'Unused', 'Annex'], games });

  expect(groups.map(({ court }) => court)).toEqual(['Main', 'Annex', 'Court to be announced']);
});
