import { AppText } from '@/components/ui/AppText';
import { CodeForm } from '@/components/ui/form/CodeForm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useClaimPlayer } from '@/hooks/PlayerPrivacy/useClaimedChildren';
import { showToast } from '@/store/toastStore';
import { getFullName } from '@/utils/playerRecords';

type ClaimSectionProps = { title: string; initialCode?: string; onClaimed?: () => void };

export function ClaimSection({ title, initialCode, onClaimed }: ClaimSectionProps) {
  const claim = useClaimPlayer();

  async function claimPlayer(code: string) {
    const player = await claim.mutateAsync(code);
    showToast(`You now manage privacy for ${getFullName(player)}`);
    onClaimed?.();
  }

  return (
    <Section title={title}>
      <AppText color="textSecondary">
        Parents and guardians choose what the public sees of their player. Both can use the same
        code.
      </AppText>
      <CodeForm
        label="Claim code"
        submitLabel="Claim player"
        initialCode={initialCode}
        onSubmit={claimPlayer}
      />
      {!initialCode && (
        <ListGroup>
          <ListRow
            icon="help-circle-outline"
            title="Don’t have a code?"
            description="Ask your coach or club director. It’s in the team’s roster, under your player’s name. They can also hide your player for you right away."
          />
        </ListGroup>
      )}
    </Section>
  );
}
