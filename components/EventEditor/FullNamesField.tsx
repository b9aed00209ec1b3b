import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { EventFormValues } from '@/schemas/event';

const CONFIRMATION_MESSAGE = [
  'Anyone, with no account, will see children’s first and last names in every game of this event, including finished games and invited teams. “Maya R.” becomes “Maya Rivera”.',
  'Players set to jersey only or hidden stay private. Turn this on only if families have agreed.',
].join('\n\n');

/** Turning full names on takes a confirmation. Turning them off never does. */
export function FullNamesField({ control }: { control: Control<EventFormValues> }) {
  const { field } = useController({ control, name: 'publishFullNames' });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Publish full names"
          description={`The public sees “${field.value ? 'Maya Rivera' : 'Maya R.'}” in this event’s games`}
          value={field.value}
          onChange={(isOn) => (isOn ? setIsConfirming(true) : field.onChange(false))}
        />
      </ListGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Publish full names?"
        message={CONFIRMATION_MESSAGE}
        confirmLabel="Publish names"
        onConfirm={() => field.onChange(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
