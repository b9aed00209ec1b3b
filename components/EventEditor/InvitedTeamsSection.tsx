import { InviteCodeForm } from '@/components/GameSetup/InviteCodeForm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { useGameSetupOptions } from '@/hooks/GameSetup/useGameSetupOptions';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { getTeamCaption } from '@/utils/teamCaption';

function InvitedTeamList({ teams }: { teams: Schema<'SchedulableTeam'>[] }) {
  if (teams.length === 0) {
    return <Notice message="No invited teams yet. Any team can still play under its name alone." />;
  }
  return (
    <ListGroup>
      {teams.map((team) => (
        <ListRow
          key={team.id}
          leading={<TeamBadge team={team} size={36} />}
          title={team.name}
          description={getTeamCaption(team)}
        />
      ))}
    </ListGroup>
  );
}

export function InvitedTeamsSection({ organizationId }: { organizationId: string }) {
  const options = useGameSetupOptions(organizationId);
  return (
    <Section
      title="Invited teams"
      subtitle="Add them before you import, so their rosters come along"
    >
      <InviteCodeForm
        organizationId={organizationId}
        onAdded={({ name }) => showToast(`You can now schedule ${name}`)}
      />
      <QueryState query={options} skeleton={<SkeletonList rowCount={2} rowHeight={64} />}>
        {({ teams }) => (
          <InvitedTeamList teams={teams.filter(({ source }) => source === 'invited')} />
        )}
      </QueryState>
    </Section>
  );
}
