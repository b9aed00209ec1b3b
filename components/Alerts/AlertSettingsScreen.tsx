import { SignInGate } from '@/components/SignIn/SignInGate';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useAlertSettings, useFollows } from '@/hooks/Following/useFollowQueries';

import { AlertToggleList } from './AlertToggleList';
import { FollowSections } from './FollowSections';
import { PushPermissionNotice } from './PushPermissionNotice';

function AlertSettings() {
  const settingsQuery = useAlertSettings();
  const followsQuery = useFollows();
  return (
    <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
      <QueryState query={settingsQuery} skeleton={<SkeletonList />}>
        {(toggles) => (
          <>
            <PushPermissionNotice />
            <Section title="Game alerts" subtitle="A change here applies to everything you follow">
              <AlertToggleList savedToggles={toggles} />
            </Section>
            <QueryState query={followsQuery} skeleton={<SkeletonList rowCount={2} />}>
              {(follows) => <FollowSections follows={follows} />}
            </QueryState>
          </>
        )}
      </QueryState>
    </ScreenScrollView>
  );
}

export function AlertSettingsScreen() {
  return (
    <Screen title="Alert settings">
      <SignInGate
        icon="notifications-outline"
        title="Choose your alerts"
        message="Sign in to hear about tip-offs, close finishes and finals."
      >
        <AlertSettings />
      </SignInGate>
    </Screen>
  );
}
