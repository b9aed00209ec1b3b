import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { selectPortalScope } from '@/store/portalStore';
import type { Schema } from '@/types/api';
import { formatTeamSeason } from '@/utils/portalScope';

export function TeamsSection({ organization }: { organization: Schema<'OrganizationRecord'> }) {
  const openTeamForm = () => router.push(`/teams/new?organizationId=${organization.id}`);
  return (
    <Section title="Teams" action={{ label: 'New team', onPress: openTeamForm }}>
      {organization.teams.length === 0 ? (
        <StateView
          icon="people-outline"
          title="No teams yet"
          message="A team gets a roster, a schedule and its own public page."
          action={{ label: 'Create your first team', onPress: openTeamForm }}
        />
      ) : (
        <ListGroup>
          {organization.teams.map((team) => (
            <ListRow
              key={team.id}
              leading={<TeamBadge team={team} size={40} />}
              title={team.name}
              description={formatTeamSeason(team)}
              onPress={() => selectPortalScope(team.id)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
