import { AppText } from '@/components/ui/AppText';
import { CodePanel } from '@/components/ui/CodePanel';
import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { Section } from '@/components/ui/Section';
import { useRegenerateInviteCode, useRevokeGrant } from '@/hooks/TeamEditor/useTeamMutations';
import type { Schema } from '@/types/api';
import { formatCode } from '@/utils/codes';

export function InviteCodeSection({ team }: { team: Schema<'TeamRecord'> }) {
  const regeneration = useRegenerateInviteCode(team.id);
  const revocation = useRevokeGrant(team.id);
  return (
    <Section title="Invite code">
      <AppText color="textSecondary">
        A tournament director or another club needs this code to schedule your team. Their games
        count in your players’ stats, and their events can publish full names.
      </AppText>
      <CodePanel
        code={team.inviteCode}
        shareMessage={`Schedule ${team.name} on Tallyhoop with invite code ${formatCode(team.inviteCode)}.`}
      />
      <ListGroup>
        {team.grants.map(({ organizationId, organizationName }) => (
          <RemovableRow
            key={organizationId}
            icon="business-outline"
            title={organizationName}
            description="Can schedule this team"
            confirmation={{
              title: `Revoke ${organizationName}?`,
              message:
                'They will no longer be able to schedule this team or publish its full names, and the invite code changes.',
              confirmLabel: 'Revoke',
              onConfirm: () => revocation.mutateAsync(organizationId),
            }}
          />
        ))}
        <ConfirmRow
          icon="refresh-outline"
          title="Get a new code"
          confirmation={{
            title: 'Replace the invite code?',
            message: 'The old code stops working. Anyone who already used it keeps access.',
            confirmLabel: 'Replace code',
            onConfirm: regeneration.mutateAsync,
          }}
        />
      </ListGroup>
    </Section>
  );
}
