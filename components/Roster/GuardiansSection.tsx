import { CodePanel } from '@/components/ui/CodePanel';
import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/contexts/ServicesContext';
import { useRegenerateClaimCode, useRemoveGuardian } from '@/hooks/Roster/useRosterMutations';
import type { Schema } from '@/types/api';
import { formatCode } from '@/utils/codes';

export function GuardiansSection({ player }: { player: Schema<'PlayerRecord'> }) {
  const { apiUrl } = useServices();
  const regeneration = useRegenerateClaimCode(player.id);
  const removal = useRemoveGuardian(player.id);
  const shareMessage =
    `Choose what the public sees of ${player.firstName || 'your player'} on Tallyhoop. ` +
    `Your claim code is ${formatCode(player.claimCode)}.\n${apiUrl}/claim/${player.claimCode}`;

  return (
    <Section title="Claim code" subtitle="Send it to the parents, so they can set the privacy">
      <CodePanel code={player.claimCode} shareMessage={shareMessage} />
      <ListGroup>
        {player.guardians.map(({ userId, displayName, email }) => {
          const name = displayName ?? email ?? 'Guardian';
          return (
            <RemovableRow
              key={userId}
              icon="shield-checkmark-outline"
              title={name}
              description={displayName && email ? `Guardian · ${email}` : 'Guardian'}
              confirmation={{
                title: `Remove ${name}?`,
                message:
                  'They can no longer set this player’s privacy. The current setting stays, and the claim code changes.',
                confirmLabel: 'Remove',
                onConfirm: () => removal.mutateAsync(userId),
              }}
            />
          );
        })}
        <ConfirmRow
          icon="refresh-outline"
          title="Get a new code"
          confirmation={{
            title: 'Replace the claim code?',
            message: 'The old code stops working. Guardians who already used it keep access.',
            confirmLabel: 'Replace code',
            onConfirm: regeneration.mutateAsync,
          }}
        />
      </ListGroup>
    </Section>
  );
}
