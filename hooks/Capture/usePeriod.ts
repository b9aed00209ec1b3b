import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { getPeriodLabel, getPeriodName } from '@/utils/periods';

export function usePeriod() {
  const period = useLocalGame(({ clock }) => clock.period);
  const periodCount = useLocalGame(({ rules }) => rules.periods);
  return {
    period,
    periodCount,
    label: getPeriodLabel(period, periodCount),
    name: getPeriodName(period, periodCount),
    /** The last period of regulation, or an overtime. */
    canEndGame: period >= periodCount,
  };
}
