import { SignInGate } from '@/components/SignIn/SignInGate';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useOrganizations } from '@/hooks/Manage/useOrganizations';
import { usePortalStore } from '@/store/portalStore';
import { findPortalScope } from '@/utils/portalScope';

import { OperatorPortal } from './OperatorPortal';
import { ScorerPortal } from './ScorerPortal';

export function ManageScreen() {
  const { status } = useSession();
  const organizations = useOrganizations().data ?? [];
  const selectedId = usePortalStore((state) => state.selectedId);
  const scope = findPortalScope(organizations, selectedId);

  if (status === 'signedIn' && scope) {
    return <OperatorPortal organizations={organizations} scope={scope} />;
  }
  return (
    <Screen isTabRoot title="Manage">
      {status === 'signedOut' ? (
        <SignInGate
          icon="clipboard-outline"
          title="Keep score for your team"
          message="Sign in to set up a club or school, or to score the games you’re assigned."
        />
      ) : (
        <ScorerPortal />
      )}
    </Screen>
  );
}
