import { router, useLocalSearchParams } from 'expo-router';

import { SignInGate } from '@/components/SignIn/SignInGate';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useClaimedChildren } from '@/hooks/PlayerPrivacy/useClaimedChildren';

import { ChildPrivacy } from './ChildPrivacy';
import { ClaimSection } from './ClaimSection';

function ClaimedChildren() {
  const claimedChildren = useClaimedChildren();
  return (
    <QueryState query={claimedChildren} skeleton={<SkeletonList rowHeight={88} />}>
      {(children) => (
        <>
          {children.map((child) => (
            <ChildPrivacy
              key={child.profileId}
              child={child}
              otherChildren={children.filter((other) => other !== child)}
            />
          ))}
          <ClaimSection
            title={children.length > 0 ? 'Claim another player' : 'Claim your player'}
          />
        </>
      )}
    </QueryState>
  );
}

/** Also the target of a claim link, which shows only the claim form, with its code filled in. */
export function PlayerPrivacyScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen title="Player privacy">
      <SignInGate
        icon="shield-checkmark-outline"
        title="You decide what the public sees"
        message="Sign in to claim your player, then show their name, only their jersey, or nothing at all."
      >
        <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
          {code ? (
            <ClaimSection
              title="Claim your player"
              initialCode={code}
              onClaimed={() => router.dismissTo('/player-privacy')}
            />
          ) : (
            <ClaimedChildren />
          )}
        </ScreenScrollView>
      </SignInGate>
    </Screen>
  );
}
