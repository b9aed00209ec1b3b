import { useLocalSearchParams } from 'expo-router';

import { PortalGameCard } from '@/components/Portal/PortalGameCard';
import { SignInGate } from '@/components/SignIn/SignInGate';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CodeForm } from '@/components/ui/form/CodeForm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { useRedeemScorerCode } from '@/hooks/GameSetup/useScorerCodeMutations';
import { useAssignedGames } from '@/hooks/Scoring/useAssignedGames';
import type { Schema } from '@/types/api';
import { returnToPortal } from '@/utils/navigation';

function JoinedGames({ eventName, court, games }: Schema<'RedeemedScorerCode'>) {
  // `games` is a snapshot from the redemption, and this screen stays under the console.
  const assignedGames = useAssignedGames().data;
  const currentGames = games.map((game) => assignedGames?.find(({ id }) => id === game.id) ?? game);
  return (
    <>
      <Section
        title={court ? `You’re scoring ${court}` : 'You’re scoring this game'}
        subtitle={eventName ?? undefined}
      >
        {games.length === 0 && (
          <Notice message="This court has no games yet. They’ll appear under Manage once they’re scheduled." />
        )}
        {currentGames.map((game) => (
          <PortalGameCard key={game.id} game={game} canScore />
        ))}
      </Section>
      <Button variant="outline" label="See all my games" onPress={returnToPortal} />
    </>
  );
}

function JoinContent({ initialCode }: { initialCode?: string }) {
  const redemption = useRedeemScorerCode();
  if (redemption.data) return <JoinedGames {...redemption.data} />;
  return (
    <Section title="Keep score for a game">
      <AppText color="textSecondary">
        A scorer code lets you record one game, or every game on one court.
      </AppText>
      <CodeForm
        label="Scorer code"
        submitLabel="Join as scorer"
        initialCode={initialCode}
        onSubmit={redemption.mutateAsync}
      />
      {!initialCode && (
        <ListGroup>
          <ListRow
            icon="help-circle-outline"
            title="Don’t have a code?"
            description="Ask the coach or event director. If they show you a QR code, point your phone’s camera at it."
          />
        </ListGroup>
      )}
    </Section>
  );
}

export function JoinScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen title="Scorer code">
      <SignInGate
        icon="basketball-outline"
        title="Sign in to keep score"
        message="Your name goes on the plays you record, so the organizer knows who scored."
      >
        <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
          <JoinContent key={code} initialCode={code} />
        </ScreenScrollView>
      </SignInGate>
    </Screen>
  );
}
