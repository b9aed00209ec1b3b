import { useLocalSearchParams } from 'expo-router';

import { OrganizationGate } from '@/components/Organization/OrganizationGate';
import { getNewTeamFormValues } from '@/schemas/team';

import { TeamForm } from './TeamForm';

export function NewTeamScreen() {
  const { organizationId } = useLocalSearchParams<{ organizationId: string }>();
  return (
    <OrganizationGate title="New team" organizationId={organizationId}>
      {(organization) => (
        <TeamForm
          organizationId={organization.id}
          initialValues={getNewTeamFormValues(organization)}
        />
      )}
    </OrganizationGate>
  );
}
