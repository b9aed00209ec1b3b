import { CodeForm } from '@/components/ui/form/CodeForm';
import { useRedeemInviteCode } from '@/hooks/GameSetup/useGameMutations';
import type { Schema } from '@/types/api';

type InviteCodeFormProps = {
  organizationId: string;
  onAdded: (team: Schema<'SchedulableTeam'>) => void;
};

/** Redeems another club's invite code, which lets the organization schedule that team. */
export function InviteCodeForm({ organizationId, onAdded }: InviteCodeFormProps) {
  const redemption = useRedeemInviteCode(organizationId);
  return (
    <CodeForm
      label="Team invite code"
      hint="The team’s owner finds it under Edit team. Its players’ stats then count toward their careers."
      submitLabel="Add team"
      onSubmit={async (code) => onAdded(await redemption.mutateAsync(code))}
    />
  );
}
