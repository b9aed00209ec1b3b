import { View } from 'react-native';

import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { PlayerGrid } from '@/components/Capture/controls/PlayerGrid';
import { AddPlayerButton } from '@/components/Capture/overlays/AddPlayerButton';
import { EditJerseysButton } from '@/components/Capture/overlays/EditJerseysButton';
import { Section } from '@/components/ui/Section';
import { LINEUP_SIZE } from '@/constants/console';
import { useTeam } from '@/hooks/Capture/useTeam';
import { useGameActions, useLocalGame, useLocalGameStore } from '@/hooks/Scoring/useLocalGame';
import type { LocalGame, RosterPlayer } from '@/services/playQueue/types';
import { formatCount } from '@/utils/formatCount';
import type { Side } from '@/utils/scoring/types';
import { toggleItem } from '@/utils/toggleItem';

export function countStarters({ rosters, starterIds }: LocalGame, side: Side): number {
  return rosters[side].filter(({ id }) => starterIds.includes(id)).length;
}

function describeRoster(state: LocalGame, side: Side): string {
  const playerCount = state.rosters[side].length;
  if (playerCount === 0) return 'No roster. You will score this team with +1, +2, +3 and Foul.';
  if (!state.tracking.tracksSubstitutions)
    return `${formatCount(playerCount, 'player')} on the roster`;
  const starterCount = countStarters(state, side);
  return starterCount === 0
    ? 'Tap the five starters'
    : `${starterCount} of ${LINEUP_SIZE} starters`;
}

export function StarterPicker({ side }: { side: Side }) {
  const actions = useGameActions();
  const localGameStore = useLocalGameStore();
  const team = useTeam(side);
  const roster = useLocalGame(({ rosters }) => rosters[side]);
  const starterIds = useLocalGame((state) => state.starterIds);
  const tracksSubstitutions = useLocalGame(({ tracking }) => tracking.tracksSubstitutions);
  const subtitle = useLocalGame((state) => describeRoster(state, side));

  function toggleStarter({ id }: RosterPlayer) {
    actions.setStarterIds(toggleItem(localGameStore.getState().starterIds, id));
  }

  return (
    <Section title={team.name} subtitle={subtitle}>
      {tracksSubstitutions && roster.length > 0 && (
        <PlayerGrid
          side={side}
          players={roster}
          checkedIds={starterIds}
          tone="muted"
          checkedTone="team"
          onPress={toggleStarter}
        />
      )}
      <View style={layoutStyles.tabletRow}>
        <AddPlayerButton side={side} />
        {roster.length > 0 && <EditJerseysButton side={side} />}
      </View>
    </Section>
  );
}
