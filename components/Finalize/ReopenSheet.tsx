import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useReopenGame } from '@/hooks/Scoring/useScoringMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { reopenFormSchema } from '@/schemas/reopenForm';

export function ReopenSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(reopenFormSchema), defaultValues: { reason: '' } });
  const { mutateAsync: reopenGame } = useReopenGame();
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, (values) =>
    reopenGame(values),
  );
  return (
    <Sheet
      isOpen={isOpen}
      title="Reopen this game?"
      subtitle="It goes back to live so that plays can be added or corrected. Finalizing again sends new stat sheets."
      footer={<Button label="Reopen" isBusy={isSubmitting} onPress={submit} />}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Operators see this with your name and the time."
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
