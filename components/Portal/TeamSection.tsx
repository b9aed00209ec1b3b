import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTeamRecord } from '@/hooks/TeamEditor/useTeamRecord';
import { formatCount } from '@/utils/formatCount';

export function TeamSection({ teamId }: { teamId: string }) {
  const team = useTeamRecord(teamId).data;
  return (
    <Section title="Team">
      <ListGroup>
        <ListRow
          icon="people-outline"
          title="Players"
          description={team && `${formatCount(team.playerCount, 'player')} on the roster`}
          onPress={() => router.push(`/teams/${teamId}/roster`)}
        />
        <ListRow
          icon="create-outline"
          title="Edit team"
          description="Logo, coaches, invite code and next season"
          onPress={() => router.push(`/teams/${teamId}/edit`)}
        />
        <ListRow
          icon="globe-outline"
          title="Team page"
          description="What fans and families see"
          onPress={() => router.push(`/t/${teamId}`)}
        />
      </ListGroup>
    </Section>
  );
}
