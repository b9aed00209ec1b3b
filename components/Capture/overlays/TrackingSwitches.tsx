import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';

export function TrackingSwitches() {
  const actions = useGameActions();
  const tracking = useLocalGame((state) => state.tracking);
  return (
    <ListGroup>
      <SwitchRow
        icon="time-outline"
        title="Run the clock"
        description="Fans see the time left. Needed for minutes played and close-game alerts."
        value={tracking.tracksClock}
        onChange={(tracksClock) => actions.setTracking({ ...tracking, tracksClock })}
      />
      <SwitchRow
        icon="people-outline"
        title="Track substitutions"
        description="Adds minutes, plus/minus and lineups. When off, the whole roster shows."
        value={tracking.tracksSubstitutions}
        onChange={(tracksSubstitutions) =>
          actions.setTracking({ ...tracking, tracksSubstitutions })
        }
      />
    </ListGroup>
  );
}
