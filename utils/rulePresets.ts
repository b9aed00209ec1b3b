import { RULE_PRESETS } from '@/constants/rulePresets';
import type { Schema } from '@/types/api';

import { formatCount } from './formatCount';

type GameRules = Schema<'GameRules'>;

/** The preset that `rules` equal in every field, if any. */
export function findRulePreset(rules: GameRules) {
  const fieldNames = Object.keys(rules) as (keyof GameRules)[];
  return RULE_PRESETS.find((preset) =>
    fieldNames.every((fieldName) => preset.rules[fieldName] === rules[fieldName]),
  );
}

/** "4 × 8 min · 4 min overtime · 5 timeouts" */
export function describeRules(rules: GameRules): string {
  return [
    `${rules.periods} × ${rules.periodMinutes} min`,
    `${rules.overtimeMinutes} min overtime`,
    formatCount(rules.timeoutCount, 'timeout'),
  ].join(' · ');
}
