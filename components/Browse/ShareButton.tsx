import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ShareSheet } from '@/components/ui/ShareSheet';

type ShareButtonProps = {
  /** Such as "Share game". */
  label: string;
  /** What the link opens, such as the two teams' names. */
  subject: string;
  path: string;
};

/** A coloured header's action that opens the link with its QR code. */
export function ShareButton({ label, subject, path }: ShareButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={label}
        color="onTeam"
        onPress={() => setIsOpen(true)}
      />
      <ShareSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        subtitle="Anyone can open it, with no account."
        path={path}
        message={subject}
      />
    </>
  );
}
