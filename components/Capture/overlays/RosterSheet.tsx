import { useState } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { PlayerGrid } from '@/components/Capture/controls/PlayerGrid';
import { TeamSwitch } from '@/components/Capture/controls/TeamSwitch';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { RosterPlayer } from '@/services/playQueue/types';
import type { Side } from '@/utils/scoring/types';

import { AddPlayerButton } from './AddPlayerButton';
import { JerseySheet } from './JerseySheet';

export function RosterSheet({ initialSide, onClose }: { initialSide: Side; onClose: () => void }) {
  const [side, setSide] = useState(initialSide);
  const [editedPlayer, setEditedPlayer] = useState<RosterPlayer | null>(null);
  const roster = useLocalGame(({ rosters }) => rosters[side]);
  return (
    <Sheet isOpen onClose={onClose} title="Rosters">
      <TeamSwitch value={side} onChange={setSide} />
      <AppText color="textSecondary">
        {roster.length > 0
          ? 'Tap a player to change their jersey number.'
          : 'No roster. Score this team with +1, +2 and +3, or add players by jersey number.'}
      </AppText>
      <PlayerGrid side={side} players={roster} tone="team" onPress={setEditedPlayer} />
      <View style={layoutStyles.tabletRow}>
        <AddPlayerButton side={side} />
      </View>
      {editedPlayer && (
        <JerseySheet side={side} player={editedPlayer} onClose={() => setEditedPlayer(null)} />
      )}
    </Sheet>
  );
}
