import { scaleLinear } from 'd3-scale';

import type { Schema } from '@/types/api';

import { getPeriodSeconds } from './scoring/clock';

/** Pairs of elapsed seconds and the home team's lead. */
type LeadHistory = Schema<'GameDocument'>['leadHistory'];

/** Keeps a close game from filling the chart's height with a one-point lead. */
const MIN_AXIS_LEAD = 5;

export function getLargestLeads(history: LeadHistory): Record<Schema<'Side'>, number> {
  const homeLeads = history.map(([, homeLead]) => homeLead);
  return { home: Math.max(0, ...homeLeads), away: Math.max(0, ...homeLeads.map((lead) => -lead)) };
}

/** A lead changes when the other team goes ahead, with or without a tie in between. */
export function countLeadChanges(history: LeadHistory): number {
  const leaders = history.map(([, homeLead]) => Math.sign(homeLead)).filter((sign) => sign !== 0);
  return leaders.filter((leader, index) => index > 0 && leader !== leaders[index - 1]).length;
}

/** The length in seconds of each regulation period, and of each overtime that has started. */
export function getPeriodLengths(game: Schema<'GameDocument'>): number[] {
  const length = Math.max(game.periods, game.home.periodScores.length);
  return Array.from({ length }, (_, index) => getPeriodSeconds(game.rules, index + 1));
}

/** The SVG geometry of the lead over time, with the away team's lead above the axis. */
export function buildLeadChart(
  game: Schema<'GameDocument'>,
  size: { width: number; height: number },
) {
  const history = game.leadHistory;
  const periodEnds = getPeriodLengths(game).map((_, index, lengths) =>
    lengths.slice(0, index + 1).reduce((total, length) => total + length),
  );
  const totalSeconds = Math.max(...periodEnds);
  const lastSeconds = game.status === 'final' ? totalSeconds : (history.at(-1)?.[0] ?? 0);
  const largestLeads = getLargestLeads(history);
  const getX = scaleLinear([0, totalSeconds], [0, size.width]);
  const getY = scaleLinear(
    [-Math.max(MIN_AXIS_LEAD, largestLeads.away), Math.max(MIN_AXIS_LEAD, largestLeads.home)],
    [2, size.height - 2],
  );

  function buildSteps(clampLead: (homeLead: number) => number): string {
    const steps = history.map(([seconds, lead]) => `H${getX(seconds)}V${getY(clampLead(lead))}`);
    return `M0 ${getY(0)}${steps.join('')}H${getX(lastSeconds)}`;
  }

  return {
    axisY: getY(0),
    periodBoundaries: periodEnds.slice(0, -1).map((seconds) => getX(seconds)),
    line: buildSteps((lead) => lead),
    areas: {
      away: `${buildSteps((lead) => Math.min(lead, 0))}V${getY(0)}Z`,
      home: `${buildSteps((lead) => Math.max(lead, 0))}V${getY(0)}Z`,
    },
  };
}
