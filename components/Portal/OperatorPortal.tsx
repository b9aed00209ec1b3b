import { Columns } from '@/components/Browse/Columns';
import { ShareButton } from '@/components/Browse/ShareButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useManagedEvents } from '@/hooks/Manage/useManagedEvents';
import { usePortalRefresh } from '@/hooks/Manage/usePortalRefresh';
import { useTeamRecord } from '@/hooks/TeamEditor/useTeamRecord';
import type { Schema } from '@/types/api';
import type { PortalScope } from '@/utils/portalScope';

import { EventsSection } from './EventsSection';
import { GamesSection } from './GamesSection';
import { OrganizationSection } from './OrganizationSection';
import { SetupChecklist } from './SetupChecklist';
import { TeamSection } from './TeamSection';
import { TeamsSection } from './TeamsSection';
import { TeamSwitcher } from './TeamSwitcher';

type OverviewProps = { organization: Schema<'OrganizationRecord'> };

/** The checklist comes first only until the team has a roster and a game to score. */
function TeamOverview({ organization, teamId }: OverviewProps & { teamId: string }) {
  const checklist = useTeamRecord(teamId).data?.checklist;
  const isReadyToScore = checklist?.roster && checklist.game;
  return (
    <Columns>
      <>
        {!isReadyToScore && <SetupChecklist teamId={teamId} />}
        <GamesSection organizationId={organization.id} teamId={teamId} />
      </>
      <>
        {isReadyToScore && <SetupChecklist teamId={teamId} />}
        <TeamSection teamId={teamId} />
        <EventsSection organizationId={organization.id} />
        <OrganizationSection organization={organization} />
      </>
    </Columns>
  );
}

/** Events come first for an organization that hosts any, and teams for every other. */
function OrganizationOverview({ organization }: OverviewProps) {
  const hasEvents = Boolean(useManagedEvents(organization.id).data?.length);
  const eventsSection = <EventsSection organizationId={organization.id} />;
  const teamsSection = <TeamsSection organization={organization} />;
  return (
    <Columns>
      <>
        {hasEvents ? eventsSection : teamsSection}
        <GamesSection organizationId={organization.id} />
      </>
      <>
        {hasEvents ? teamsSection : eventsSection}
        <OrganizationSection organization={organization} />
      </>
    </Columns>
  );
}

type OperatorPortalProps = { organizations: Schema<'OrganizationRecord'>[]; scope: PortalScope };

export function OperatorPortal({ organizations, scope }: OperatorPortalProps) {
  const { organization, team } = scope;
  const refreshPortal = usePortalRefresh();
  return (
    <Screen
      isTabRoot
      title="Manage"
      titleContent={<TeamSwitcher organizations={organizations} scope={scope} />}
      headerColor={team?.color}
      actions={
        team && <ShareButton label="Share team page" subject={team.name} path={`/t/${team.id}`} />
      }
    >
      <ScreenScrollView key={(team ?? organization).id} onRefresh={refreshPortal}>
        {team ? (
          <TeamOverview organization={organization} teamId={team.id} />
        ) : (
          <OrganizationOverview organization={organization} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
