import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorGate } from '@/components/Portal/EditorGate';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { FORM_MAX_WIDTH, spacing } from '@/constants/tokens';
import { useRoster } from '@/hooks/Roster/useRoster';
import { useTeamRecord } from '@/hooks/TeamEditor/useTeamRecord';
import type { Schema } from '@/types/api';

import { AddPlayersSheet } from './AddPlayersSheet';
import { PlayerSheet } from './PlayerSheet';
import { RosterList } from './RosterList';

function RosterEditor({ team }: { team: Schema<'TeamRecord'> }) {
  const roster = useRoster(team.id);
  const [isAdding, setIsAdding] = useState(false);
  const [editedPlayerId, setEditedPlayerId] = useState<string | null>(null);
  const editedPlayer = roster.data?.find((player) => player.id === editedPlayerId);

  return (
    <Screen title="Roster" headerColor={team.color}>
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH} onRefresh={roster.refetch}>
        <QueryState query={roster} skeleton={<SkeletonList rowCount={6} rowHeight={68} />}>
          {(players) => <RosterList team={team} players={players} onEdit={setEditedPlayerId} />}
        </QueryState>
      </ScreenScrollView>
      <ScreenFooter>
        <View style={styles.buttons}>
          <Button
            variant="outline"
            icon="document-attach-outline"
            label="Import"
            onPress={() => router.push(`/teams/${team.id}/import`)}
            style={styles.button}
          />
          <Button
            icon="add"
            label="Add players"
            onPress={() => setIsAdding(true)}
            style={styles.button}
          />
        </View>
      </ScreenFooter>
      {isAdding && (
        <AddPlayersSheet
          teamId={team.id}
          roster={roster.data ?? []}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedPlayer && (
        <PlayerSheet
          player={editedPlayer}
          roster={roster.data ?? []}
          onClose={() => setEditedPlayerId(null)}
        />
      )}
    </Screen>
  );
}

export function RosterEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorGate title="Roster" query={useTeamRecord(id)}>
      {(team) => <RosterEditor team={team} />}
    </EditorGate>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
