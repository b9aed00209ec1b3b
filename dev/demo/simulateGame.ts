import { SIDES, type RecordedPlay, type Side } from '../recordedGames/format';
import { Random } from './random';

const COURT_WIDTH_FEET = 50;
const HALF_COURT_FEET = 42;
const BASKET_OFFSET_FEET = 5.25;
const ON_COURT_COUNT = 5;
const FOUL_LIMIT = 4;
const STARTER_SKEW = 1.5;

const LAYUP = { points: 2, minimumFeet: 1, maximumFeet: 6, accuracy: 0.54 };
const JUMP_SHOT = { points: 2, minimumFeet: 7, maximumFeet: 18, accuracy: 0.36 };
const THREE_POINTER = { points: 3, minimumFeet: 20.5, maximumFeet: 23.5, accuracy: 0.31 };
const SHOT_MIX = [LAYUP, LAYUP, LAYUP, JUMP_SHOT, JUMP_SHOT, THREE_POINTER, THREE_POINTER];

export type SimulationOptions = {
  seed: number;
  periods: number;
  periodMinutes: number;
  /** Player keys. The first five start, and earlier ones get the ball more often. */
  rosters: Record<Side, string[]>;
};

function getOpponent(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

class GameSimulation {
  readonly plays: RecordedPlay[] = [];
  private readonly random: Random;
  private readonly onCourt: Record<Side, Set<string>> = { home: new Set(), away: new Set() };
  private readonly scores: Record<Side, number> = { home: 0, away: 0 };
  private offense: Side = 'home';
  private period = 1;
  private clockSec: number;

  constructor(private readonly options: SimulationOptions) {
    this.random = new Random(options.seed);
    this.clockSec = options.periodMinutes * 60;
  }

  playGame(): void {
    const { periods, periodMinutes, rosters } = this.options;
    for (const side of SIDES) {
      for (const starter of rosters[side].slice(0, ON_COURT_COUNT)) this.subIn(side, starter);
    }
    for (; this.period <= periods; this.period += 1) {
      this.clockSec = periodMinutes * 60;
      while (this.advanceClock()) this.playPossession();
      // A basket at the buzzer settles a tie, so that no game needs overtime.
      if (this.period === periods && this.scores.home === this.scores.away) {
        this.recordShot(this.drawPlayer(this.offense), JUMP_SHOT, true);
      }
      this.record('period_end', null, null);
    }
  }

  private advanceClock(): boolean {
    this.clockSec = Math.max(0, this.clockSec - Math.round(this.random.drawFloat(5, 22)));
    return this.clockSec > 0;
  }

  private playPossession(): void {
    for (const side of SIDES) if (this.random.drawBoolean(0.12)) this.substitute(side);
    if (this.random.drawBoolean(0.02)) this.record('timeout', this.offense, null);
    if (this.random.drawBoolean(0.08)) this.recordDefense('deflection');

    const outcome = this.random.drawFloat();
    if (outcome < 0.14) this.playTurnover();
    else if (outcome < 0.23) this.playFreeThrows();
    else if (outcome < 0.29) this.recordFoul();
    else this.playShot();
  }

  private playTurnover(): void {
    this.record('to', this.offense, this.drawPlayer(this.offense));
    if (this.random.drawBoolean(0.55)) this.recordDefense('stl');
    else if (this.random.drawBoolean(0.15)) this.recordDefense('charge');
    this.offense = getOpponent(this.offense);
  }

  private playFreeThrows(): void {
    this.recordFoul();
    const shooter = this.drawPlayer(this.offense);
    const results = [this.random.drawBoolean(0.65), this.random.drawBoolean(0.65)];
    for (const isMade of results) {
      this.record(isMade ? 'ft_made' : 'ft_miss', this.offense, shooter);
      if (isMade) this.scores[this.offense] += 1;
    }
    if (results.at(-1)) this.offense = getOpponent(this.offense);
    else this.playRebound();
  }

  private playShot(): void {
    const shooter = this.drawPlayer(this.offense);
    const shot = this.random.drawItem(SHOT_MIX);
    const isMade = this.random.drawBoolean(shot.accuracy);
    this.recordShot(shooter, shot, isMade);
    if (!isMade) {
      if (shot === LAYUP && this.random.drawBoolean(0.2)) this.recordDefense('blk');
      this.playRebound();
      return;
    }
    const passer = this.drawPlayer(this.offense);
    if (passer !== shooter && this.random.drawBoolean(0.7))
      this.record('ast', this.offense, passer);
    this.offense = getOpponent(this.offense);
  }

  private playRebound(): void {
    const isOffensive = this.random.drawBoolean(0.3);
    if (!isOffensive) this.offense = getOpponent(this.offense);
    const rebounder = this.random.drawItem([...this.onCourt[this.offense]]);
    this.record(isOffensive ? 'oreb' : 'dreb', this.offense, rebounder);
  }

  private substitute(side: Side): void {
    const bench = this.options.rosters[side].filter((key) => !this.onCourt[side].has(key));
    if (bench.length === 0) return;
    const outgoing = this.random.drawItem(this.listOnCourt(side).reverse(), STARTER_SKEW);
    this.onCourt[side].delete(outgoing);
    this.record('sub_out', side, outgoing);
    this.subIn(side, this.random.drawItem(bench, STARTER_SKEW));
  }

  private subIn(side: Side, player: string): void {
    this.onCourt[side].add(player);
    this.record('sub_in', side, player);
  }

  private listOnCourt(side: Side): string[] {
    return this.options.rosters[side].filter((key) => this.onCourt[side].has(key));
  }

  private drawPlayer(side: Side): string {
    return this.random.drawItem(this.listOnCourt(side), STARTER_SKEW);
  }

  private recordShot(shooter: string, shot: typeof LAYUP, isMade: boolean): void {
    const distance = this.random.drawFloat(shot.minimumFeet, shot.maximumFeet);
    const angle = this.random.drawFloat(0, Math.PI);
    const [made, missed] =
      shot.points === 3 ? (['fg3_made', 'fg3_miss'] as const) : (['fg2_made', 'fg2_miss'] as const);
    this.record(isMade ? made : missed, this.offense, shooter, {
      x: 0.5 + (distance * Math.cos(angle)) / COURT_WIDTH_FEET,
      y: (BASKET_OFFSET_FEET + distance * Math.sin(angle)) / HALF_COURT_FEET,
    });
    if (isMade) this.scores[this.offense] += shot.points;
  }

  /** Nobody fouls out: a foul that would disqualify the drawn player goes to the team. */
  private recordFoul(): void {
    const defense = getOpponent(this.offense);
    const player = this.random.drawItem(this.listOnCourt(defense));
    const fouls = this.plays.filter((play) => play.type === 'foul' && play.player === player);
    this.record('foul', defense, fouls.length < FOUL_LIMIT ? player : null);
  }

  private recordDefense(type: RecordedPlay['type']): void {
    const defense = getOpponent(this.offense);
    this.record(type, defense, this.drawPlayer(defense));
  }

  private record(
    type: RecordedPlay['type'],
    side: Side | null,
    player: string | null,
    location?: { x: number; y: number },
  ): void {
    this.plays.push({
      period: this.period,
      clockSec: this.clockSec,
      side,
      player,
      type,
      ...location,
    });
  }
}

/** Returns a plausible full game. The same options give the same plays. */
export function simulateGame(options: SimulationOptions): RecordedPlay[] {
  const simulation = new GameSimulation(options);
  simulation.playGame();
  return simulation.plays;
}
