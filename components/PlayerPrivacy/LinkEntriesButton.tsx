import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useLinkPlayers, type ClaimedChild } from '@/hooks/PlayerPrivacy/useClaimedChildren';
import { showToast } from '@/store/toastStore';
import { getFullName } from '@/utils/playerRecords';

type LinkEntriesButtonProps = { child: ClaimedChild; otherChildren: ClaimedChild[] };

/** Merges two roster entries that are one child, such as a club's and a school's. */
export function LinkEntriesButton({ child, otherChildren }: LinkEntriesButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const link = useLinkPlayers(child.id);
  const name = getFullName(child);

  async function linkEntry(otherPlayerId: string) {
    await link.mutateAsync(otherPlayerId);
    setIsOpen(false);
    showToast('Linked as one player');
  }

  return (
    <>
      <Button
        variant="text"
        size="compact"
        icon="link-outline"
        label="Same child on another team?"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={`Which one is also ${name}?`}>
        <AppText color="textSecondary">
          Linked entries share one career and one privacy setting.
        </AppText>
        <ListGroup>
          {otherChildren.map((other) => (
            <ConfirmRow
              key={other.id}
              leading={<JerseyDisc jersey={other.jersey} color={other.team.color} />}
              title={getFullName(other)}
              description={`${other.team.name} · ${other.team.season}`}
              confirmation={{
                title: 'Link as one child?',
                message: `${name} of ${child.team.name} and ${getFullName(other)} of ${other.team.name} become one player. The stricter privacy setting applies. This can’t be undone.`,
                confirmLabel: 'Link',
                onConfirm: () => linkEntry(other.id),
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
