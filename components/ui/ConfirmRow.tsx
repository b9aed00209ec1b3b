import { useState } from 'react';

import { ConfirmDialog, type ConfirmationProps } from './ConfirmDialog';
import { ListRow, type ListRowProps } from './ListRow';

type ConfirmRowProps = Omit<ListRowProps, 'onPress'> & { confirmation: ConfirmationProps };

/** A list row whose action runs only after the user confirms it. */
export function ConfirmRow({ confirmation, ...rowProps }: ConfirmRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isDestructive={rowProps.isDestructive}
        {...confirmation}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
