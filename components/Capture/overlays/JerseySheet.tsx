import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPad } from '@/components/Capture/controls/NumberPad';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { spacing } from '@/constants/tokens';
import { useTeam } from '@/hooks/Capture/useTeam';
import { useGameActions, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import type { RosterPlayer } from '@/services/playQueue/types';
import { formatNameWithJersey } from '@/utils/playerNames';
import type { Side } from '@/utils/scoring/types';

import { TallSheet } from './TallSheet';

const MAX_JERSEY_LENGTH = 2;

type JerseySheetProps = {
  side: Side;
  /** Whose jersey to change. Without it the sheet adds a player. */
  player?: RosterPlayer;
  onAdded?: (playerId: string) => void;
  onClose: () => void;
};

export function JerseySheet({ side, player, onAdded, onClose }: JerseySheetProps) {
  const actions = useGameActions();
  const team = useTeam(side);
  const roster = useLocalGame(({ rosters }) => rosters[side]);
  const [jersey, setJersey] = useState('');
  const isTaken =
    jersey !== '' && roster.some((other) => other !== player && other.jersey === jersey);
  // Two players who swap jerseys share a number for a moment, so only a new player is refused.
  const canSave = jersey !== '' && (player !== undefined || !isTaken);
  const hint = player ? 'The new number applies to this game only.' : 'Type the jersey number.';
  const error = isTaken ? `Another player already wears #${jersey}.` : null;
  useChangeAnnouncement(error);

  function saveJersey() {
    if (player) {
      actions.changeJersey({ playerId: player.id, teamId: team.id, jersey });
    } else {
      const playerId = actions.addPlayer({ teamId: team.id, jersey });
      onAdded?.(playerId);
    }
    onClose();
  }

  const saveLabel = player ? 'Save jersey' : 'Add to roster';
  return (
    <TallSheet
      onClose={onClose}
      title={player ? 'Change jersey' : 'Add player'}
      subtitle={player ? formatNameWithJersey(player) : team.name}
      footer={<Button size="large" label={saveLabel} disabled={!canSave} onPress={saveJersey} />}
    >
      <View accessible aria-label={`Jersey ${jersey}`} style={styles.preview}>
        <JerseyDisc jersey={jersey} color={team.color} size={72} />
      </View>
      <AppText color={isTaken ? 'red' : 'textSecondary'} align="center">
        {error ?? hint}
      </AppText>
      <NumberPad digits={jersey} maxLength={MAX_JERSEY_LENGTH} onChange={setJersey} />
    </TallSheet>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', marginBottom: -spacing.sm } });
