import type { Schema } from '@/types/api';

type GameRules = Schema<'GameRules'>;

export const DEFAULT_RULES: GameRules = {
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

/** Events all differ, so a preset only fills in fields that stay editable. */
export const RULE_PRESETS: { name: string; rules: GameRules }[] = [
  { name: 'High school', rules: DEFAULT_RULES },
  { name: 'Middle school', rules: { ...DEFAULT_RULES, periodMinutes: 6, overtimeMinutes: 3 } },
  {
    name: 'Club halves',
    rules: {
      ...DEFAULT_RULES,
      periods: 2,
      periodMinutes: 16,
      overtimeMinutes: 2,
      oneAndOneFoulCount: 7,
      bonusFoulCount: 10,
      timeoutCount: 4,
      overtimeTimeoutCount: 0,
    },
  },
  {
    name: 'FIBA',
    rules: { ...DEFAULT_RULES, periodMinutes: 10, overtimeMinutes: 5, threePointArc: 'fiba' },
  },
];
