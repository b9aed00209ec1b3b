import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/contexts/SessionContext';
import { useDeleteAccount } from '@/hooks/Account/useDeleteAccount';
import { useUnsentPlayCount } from '@/hooks/Scoring/useUnsentPlayCount';
import { formatCount } from '@/utils/formatCount';

const SIGN_OUT_MESSAGE = 'You can still watch games. Alerts to this device will stop.';
const DELETION_MESSAGE =
  'This deletes your follows and roles, and any club or school that only you own, with its ' +
  'teams and rosters. Privacy choices you made for a player stay in place. It can’t be undone.';

export function AccountActions() {
  const { status, signOut } = useSession();
  const deletion = useDeleteAccount();
  const unsentPlayCount = useUnsentPlayCount();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const hasUnsentPlays = unsentPlayCount > 0;
  const unsentPlays = formatCount(unsentPlayCount, 'unsent play');
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <ListGroup>
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenDialog('signOut')} />
        {status === 'signedIn' && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title="Delete account"
            onPress={() => setOpenDialog('delete')}
          />
        )}
      </ListGroup>
      <ConfirmDialog
        isOpen={openDialog === 'signOut'}
        isDestructive={hasUnsentPlays}
        title={hasUnsentPlays ? `You have ${unsentPlays}` : 'Sign out?'}
        message={
          hasUnsentPlays
            ? 'They stay on this device, but nobody sees them until you sign in here again with this account.'
            : SIGN_OUT_MESSAGE
        }
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        isDestructive
        title="Delete your account?"
        message={
          hasUnsentPlays ? `You will lose ${unsentPlays}. ${DELETION_MESSAGE}` : DELETION_MESSAGE
        }
        confirmationText="DELETE"
        confirmLabel="Delete account"
        onConfirm={deletion.mutateAsync}
        onClose={closeDialog}
      />
    </>
  );
}
