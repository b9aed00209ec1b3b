import { useLocalSearchParams } from 'expo-router';

import { EditorGate } from '@/components/Portal/EditorGate';
import { useTeamRecord } from '@/hooks/TeamEditor/useTeamRecord';
import { getTeamFormValues } from '@/schemas/team';

import { TeamForm } from './TeamForm';

export function TeamEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorGate title="Edit team" query={useTeamRecord(id)}>
      {(team) => (
        <TeamForm
          organizationId={team.organizationId}
          team={team}
          initialValues={getTeamFormValues(team)}
        />
      )}
    </EditorGate>
  );
}
