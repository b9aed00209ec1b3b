import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { OrganizationGate } from '@/components/Organization/OrganizationGate';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useCreateEvent } from '@/hooks/EventEditor/useEventMutations';
import {
  buildEventFields,
  eventFormSchema,
  getNewEventFormValues,
  type EventFormValues,
} from '@/schemas/event';
import { showToast } from '@/store/toastStore';

import { EventFields } from './EventFields';

const TITLE = 'New event';

function NewEventForm({ organizationId }: { organizationId: string }) {
  const creation = useCreateEvent();
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    mode: 'onTouched',
    defaultValues: getNewEventFormValues(),
  });

  async function createEvent(values: EventFormValues) {
    const event = await creation.mutateAsync({ ...buildEventFields(values), organizationId });
    showToast('Event created');
    router.replace(`/events/${event.id}`);
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={createEvent} submitLabel="Create event">
      <EventFields form={form} />
    </FormScreen>
  );
}

export function NewEventScreen() {
  const { organizationId } = useLocalSearchParams<{ organizationId: string }>();
  return (
    <OrganizationGate title={TITLE} organizationId={organizationId}>
      {(organization) => <NewEventForm organizationId={organization.id} />}
    </OrganizationGate>
  );
}
