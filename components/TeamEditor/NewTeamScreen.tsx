import { router, useLocalSearchParams } from 'expo-router';

import { OrganizationGate } from '@/components/Organization/OrganizationGate';
import { Notice } from '@/components/ui/Notice';
import { getNewTeamFormValues } from '@/schemas/team';

import { TeamForm } from './TeamForm';

function EventShortcut({ organizationId }: { organizationId: string }) {
  const openEventForm = () => router.replace(`/events/new?organizationId=${organizationId}`);
  return (
    <Notice
      message="Hosting a tournament? You don’t need a team."
      action={{ label: 'New event', onPress: openEventForm }}
    />
  );
}

export function NewTeamScreen() {
  const { organizationId } = useLocalSearchParams<{ organizationId: string }>();
  return (
    <OrganizationGate title="New team" organizationId={organizationId}>
      {(organization) => (
        <TeamForm
          organizationId={organization.id}
          initialValues={getNewTeamFormValues(organization)}
          notice={
            organization.teams.length === 0 && <EventShortcut organizationId={organization.id} />
          }
        />
      )}
    </OrganizationGate>
  );
}
