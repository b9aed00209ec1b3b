import { router } from 'expo-router';

import { Columns } from '@/components/Browse/Columns';
import { SignInButton } from '@/components/SignIn/SignInButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { CONTENT_MAX_WIDTH, FORM_MAX_WIDTH } from '@/constants/tokens';
import { useSession } from '@/contexts/SessionContext';
import { useOrganizations } from '@/hooks/Manage/useOrganizations';
import { usePortalRefresh } from '@/hooks/Manage/usePortalRefresh';
import { useAssignedGames } from '@/hooks/Scoring/useAssignedGames';

import { AssignedGames } from './AssignedGames';
import { ScorerCodeRow } from './ScorerCodeRow';
import { StatSheetsRow } from './StatSheetsRow';

const openOrganizationForm = () => router.push('/organizations/new');

function WelcomeState() {
  return (
    <>
      <StateView
        icon="basketball-outline"
        title="Put your games online"
        message="Create your club or school, add a team and score your first game in about three minutes."
        action={{ label: 'Create a club or school', onPress: openOrganizationForm }}
      />
      <Section title="Helping a team?">
        <ListGroup>
          <ScorerCodeRow />
          <StatSheetsRow />
        </ListGroup>
      </Section>
    </>
  );
}

/** The Manage tab of a user who owns no organization, or whose organizations cannot be loaded. */
export function ScorerPortal() {
  const { status } = useSession();
  const organizations = useOrganizations();
  const assignedGames = useAssignedGames();
  const refreshPortal = usePortalRefresh();
  const games = assignedGames.data ?? [];
  const skeleton = <SkeletonList rowHeight={150} rowCount={3} />;

  if (status === 'expired') {
    return (
      <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
        <Notice
          tone="warning"
          message="Your sign-in has run out. You can keep scoring, and plays are sent once you sign in."
        />
        <SignInButton />
        <AssignedGames games={games} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView
      maxWidth={games.length > 0 ? CONTENT_MAX_WIDTH : FORM_MAX_WIDTH}
      onRefresh={refreshPortal}
    >
      {games.length > 0 ? (
        <Columns>
          <AssignedGames games={games} />
          <Section title="More">
            {organizations.isError && (
              <Notice
                tone="warning"
                message="Couldn’t check for clubs you manage."
                action={{ label: 'Try again', onPress: refreshPortal }}
              />
            )}
            <ListGroup>
              <ScorerCodeRow />
              <StatSheetsRow />
              <ListRow
                icon="add-circle-outline"
                title="Create a club or school"
                onPress={openOrganizationForm}
              />
            </ListGroup>
          </Section>
        </Columns>
      ) : (
        <QueryState query={organizations} skeleton={skeleton}>
          {() => (
            <QueryState query={assignedGames} skeleton={skeleton}>
              {() => <WelcomeState />}
            </QueryState>
          )}
        </QueryState>
      )}
    </ScreenScrollView>
  );
}
