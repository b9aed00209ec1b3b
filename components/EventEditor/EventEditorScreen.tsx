import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { EditorGate } from '@/components/Portal/EditorGate';
import { ConfirmRow } from '@/components/ui/ConfirmRow';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { useDeleteEvent, useUpdateEvent } from '@/hooks/EventEditor/useEventMutations';
import { useEventRecord } from '@/hooks/EventEditor/useEventRecord';
import {
  buildEventFields,
  eventFormSchema,
  getEventFormValues,
  type EventFormValues,
} from '@/schemas/event';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { returnToPortal } from '@/utils/navigation';

import { EventFields } from './EventFields';

const TITLE = 'Edit event';

function EventForm({ event }: { event: Schema<'EventRecord'> }) {
  const savedValues = getEventFormValues(event);
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    mode: 'onTouched',
    defaultValues: savedValues,
    // The record may come from the stored cache, so a refetch updates the untouched fields.
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const update = useUpdateEvent(event.id);
  const deletion = useDeleteEvent(event.id, () => {
    form.reset(undefined, { keepDirtyValues: false });
    showToast(`${event.name} is deleted`);
    returnToPortal();
  });

  async function saveEvent(values: EventFormValues) {
    await update.mutateAsync(buildEventFields(values));
    showToast('Changes saved');
    router.dismissTo(`/events/${event.id}`);
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveEvent} submitLabel="Save">
      <EventFields form={form} savedSlug={event.slug} />
      <ListGroup>
        <ConfirmRow
          isDestructive
          icon="trash-outline"
          title="Delete event"
          confirmation={{
            title: `Delete ${event.name}?`,
            message:
              'Its page, scorer codes and unplayed games are deleted. Games that have started stay on their teams’ pages. This can’t be undone.',
            confirmationText: event.gameCount > 0 ? event.name : undefined,
            confirmLabel: 'Delete',
            onConfirm: () => deletion.mutateAsync(),
          }}
        />
      </ListGroup>
    </FormScreen>
  );
}

export function EventEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorGate title={TITLE} query={useEventRecord(id)}>
      {(event) => <EventForm event={event} />}
    </EditorGate>
  );
}
