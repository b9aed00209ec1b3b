import type { OfficialStatLine, OfficialTeamResult } from '@/dev/recordedGames/format';
import { EMPTY_STAT_LINE } from '@/utils/scoring/statLine';
import type { StatLine } from '@/utils/scoring/types';

const SECONDS_PLAYED_TOLERANCE = 3;
const ROUNDED_MINUTES_TOLERANCE_SECONDS = 59;
const UNUSED_PLAYER_LINE: StatLine = { ...EMPTY_STAT_LINE, secondsPlayed: 0, plusMinus: 0 };

export type DerivedTeamResult = {
  score: number;
  periodScores: number[];
  totals: StatLine;
  /** By the recorded game's player key. A player who never played has no line. */
  players: Record<string, StatLine | undefined>;
};

export type Comparison = {
  label: string;
  expected: number;
  actual: number | null | undefined;
  tolerance: number;
};

function compareValue(
  label: string,
  expected: number | null | undefined,
  actual: Comparison['actual'],
  tolerance = 0,
): Comparison[] {
  return typeof expected === 'number' ? [{ label, expected, actual, tolerance }] : [];
}

function compareLine(label: string, expected: OfficialStatLine, actual: StatLine): Comparison[] {
  return Object.entries(expected).flatMap(([key, value]) => {
    const tolerance = key === 'secondsPlayed' ? SECONDS_PLAYED_TOLERANCE : 0;
    return compareValue(`${label}.${key}`, value, actual[key as keyof StatLine], tolerance);
  });
}

/** Pairs each official value that is not null with the derived one. */
export function compareTeam(expected: OfficialTeamResult, actual: DerivedTeamResult): Comparison[] {
  const getLine = (playerKey: string) => actual.players[playerKey] ?? UNUSED_PLAYER_LINE;
  return [
    ...compareValue('score', expected.score, actual.score),
    ...compareValue('periodCount', expected.periodScores?.length, actual.periodScores.length),
    ...(expected.periodScores ?? []).flatMap((score, index) =>
      compareValue(`periodScores.${index}`, score, actual.periodScores[index]),
    ),
    ...compareLine('totals', expected.totals, actual.totals),
    ...Object.entries(expected.players).flatMap(([playerKey, line]) =>
      compareLine(playerKey, line, getLine(playerKey)),
    ),
    ...Object.entries(expected.roundedMinutes ?? {}).flatMap(([playerKey, minutes]) =>
      compareValue(
        `${playerKey}.roundedMinutes, in seconds`,
        minutes === null ? null : minutes * 60,
        getLine(playerKey).secondsPlayed,
        ROUNDED_MINUTES_TOLERANCE_SECONDS,
      ),
    ),
  ];
}

export function isMismatch({ expected, actual, tolerance }: Comparison): boolean {
  return typeof actual !== 'number' || Math.abs(actual - expected) > tolerance;
}
