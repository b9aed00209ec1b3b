import { useState, type PropsWithChildren } from 'react';

import { Sheet } from '../Sheet';
import { DiscardDialog } from './DiscardDialog';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

type FormSheetProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The result of useFormSubmit. */
  submission: Omit<SubmitButtonProps, 'label'>;
  hasUnsavedInput: boolean;
  onClose: () => void;
}>;

/** An open sheet with a submit button. It asks before closing over unsaved input. */
export function FormSheet(props: FormSheetProps) {
  const { title, subtitle, submitLabel, submission, hasUnsavedInput, onClose, children } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      canSwipeToClose={!hasUnsavedInput}
      onClose={() => (hasUnsavedInput ? setIsConfirmingDiscard(true) : onClose())}
      footer={<SubmitButton {...submission} label={submitLabel} />}
    >
      {children}
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
