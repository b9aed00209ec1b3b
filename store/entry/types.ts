import type { ThreePointArc } from '@/constants/court';
import type { CourtLocation, ShotValue } from '@/utils/court';
import type { Play, PlayDraft, Side } from '@/utils/scoring/types';

/** Who a play is credited to. A null `playerId` is the team. */
export type Target = { side: Side; playerId: string | null };

export type Stat =
  'rebound' | 'assist' | 'steal' | 'block' | 'turnover' | 'foul' | 'charge' | 'deflection';

export type StatVariant = 'offensive' | 'technical';

type RecordedShot = { shooter: Target; location: CourtLocation | null };

/** An optional follow-up to the play just recorded. `side` is the team that can answer it. */
export type Prompt =
  | { kind: 'assist' | 'rebound'; shot: RecordedShot }
  | { kind: 'steal' | 'turnover' | 'charge' | 'offensiveFoul'; side: Side };

export type ShotEntry = {
  mode: 'shot';
  location: CourtLocation | null;
  value: ShotValue;
  /** Set on layouts that take the player first and the result second. */
  shooter: Target | null;
};

export type FreeThrowEntry = {
  mode: 'freeThrow';
  shooter: Target | null;
  /** The last attempt missed, so a tap on a player records a rebound. */
  isReboundOpen: boolean;
};

export type StatEntry = {
  mode: 'stat';
  stat: Stat;
  variant: StatVariant | null;
  /** The prompt that this stat interrupted, and that resumes after it. */
  suspendedPrompt: Prompt | null;
};

/** What the scorer has started and not yet completed. */
export type Entry =
  | { mode: 'idle' }
  | { mode: 'hint' }
  | { mode: 'prompt'; prompt: Prompt }
  | ShotEntry
  | FreeThrowEntry
  | StatEntry;

export type EntryEvent =
  | { type: 'courtTapped'; location: CourtLocation }
  | { type: 'unlocatedShotSelected'; value: ShotValue }
  | { type: 'shotValueToggled' }
  | { type: 'freeThrowSelected' }
  | { type: 'statSelected'; stat: Stat }
  | { type: 'variantToggled'; variant: StatVariant }
  | { type: 'targetTapped'; target: Target }
  /** `target` defaults to the shooter already selected. */
  | { type: 'resultTapped'; isMade: boolean; target?: Target }
  | { type: 'quickPlayTapped'; side: Side; playType: QuickPlayType }
  | { type: 'undoTapped' }
  | { type: 'expired' }
  | { type: 'cancelled' };

export type QuickPlayType = 'ft_made' | 'fg2_made' | 'fg3_made' | 'foul';

export type EntryContext = {
  arc: ThreePointArc;
  teams: Record<Side, { id: string; hasRoster: boolean }>;
  /** In game order. */
  activePlays: readonly Pick<Play, 'type' | 'teamId'>[];
};

export type Transition = {
  entry: Entry;
  /** The plays of one action, to be recorded together. */
  drafts?: PlayDraft[];
  /** The tap meant nothing in this state. */
  isRefused?: boolean;
};
