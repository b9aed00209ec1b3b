import { ConfirmDialog } from '../ConfirmDialog';

type DiscardDialogProps = { isOpen: boolean; onDiscard: () => void; onClose: () => void };

export function DiscardDialog({ isOpen, onDiscard, onClose }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
