import type { ReactNode } from 'react';

import { EditorGate } from '@/components/Portal/EditorGate';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useOrganizations } from '@/hooks/Manage/useOrganizations';
import type { Schema } from '@/types/api';
import { returnToPortal } from '@/utils/navigation';

type OrganizationGateProps = {
  title: string;
  organizationId: string;
  children: (organization: Schema<'OrganizationRecord'>) => ReactNode;
};

/** Shows an editor only for an organization that the user owns. */
export function OrganizationGate({ title, organizationId, children }: OrganizationGateProps) {
  const organizations = useOrganizations();
  const organization = organizations.data?.find(({ id }) => id === organizationId);
  return (
    <EditorGate title={title} query={organizations}>
      {() =>
        organization ? (
          children(organization)
        ) : (
          <Screen title={title}>
            <StateView
              icon="lock-closed-outline"
              title="You don’t manage this club or school"
              message="It may have been deleted, or you’re no longer an owner."
              action={{ label: 'Go to Manage', onPress: returnToPortal }}
            />
          </Screen>
        )
      }
    </EditorGate>
  );
}
