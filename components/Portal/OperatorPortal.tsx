import { Columns } from '@/components/Browse/Columns';
import { ShareButton } from '@/components/Browse/ShareButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { usePortalRefresh } from '@/hooks/Manage/usePortalRefresh';
import type { Schema } from '@/types/api';
import type { PortalScope } from '@/utils/portalScope';

import { EventsSection } from './EventsSection';
import { GamesSection } from './GamesSection';
import { OrganizationSection } from './OrganizationSection';
import { SetupChecklist } from './SetupChecklist';
import { TeamSection } from './TeamSection';
import { TeamsSection } from './TeamsSection';
import { TeamSwitcher } from './TeamSwitcher';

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
        <Columns>
          <>
            {team ? (
              <SetupChecklist teamId={team.id} />
            ) : (
              <TeamsSection organization={organization} />
            )}
            <GamesSection organizationId={organization.id} teamId={team?.id} />
          </>
          <>
            {team && <TeamSection teamId={team.id} />}
            <EventsSection organizationId={organization.id} />
            <OrganizationSection organization={organization} />
          </>
        </Columns>
      </ScreenScrollView>
    </Screen>
  );
}
