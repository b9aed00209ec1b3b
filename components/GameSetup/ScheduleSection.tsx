import { useController, type UseFormReturn } from 'react-hook-form';

import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { FieldRow } from '@/components/ui/form/FieldRow';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { TimeZoneField } from '@/components/ui/form/TimeZoneField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { getInheritedValues, type GameFormValues } from '@/schemas/game';
import type { Schema } from '@/types/api';
import { formatDayRange } from '@/utils/scheduleDates';

type ManagedEvent = Schema<'ManagedEvent'>;

type ScheduleSectionProps = {
  form: UseFormReturn<GameFormValues>;
  events: ManagedEvent[];
  hasStarted: boolean;
};

function buildEventOptions(events: ManagedEvent[]) {
  const eventOptions = events.map(({ id, name, startDate, endDate }) => ({
    value: id,
    label: name,
    description: formatDayRange(startDate, endDate),
  }));
  return [{ value: null, label: 'No event' }, ...eventOptions];
}

function buildCourtOptions({ courts }: ManagedEvent) {
  return [
    ...courts.map((court) => ({ value: court, label: court })),
    { value: '', label: 'Not set' },
  ];
}

export function ScheduleSection({ form, events, hasStarted }: ScheduleSectionProps) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'eventId' });
  const event = events.find(({ id }) => id === field.value);

  function selectEvent(eventId: string | null) {
    if (eventId === field.value) return;
    field.onChange(eventId);
    const nextEvent = events.find(({ id }) => id === eventId);
    const inherited = nextEvent && getInheritedValues(nextEvent, form.getValues('startAt'));
    form.setValue('court', inherited?.court ?? '', { shouldDirty: true });
    // A game in progress keeps the time and the rules that it is being played under.
    if (!inherited || hasStarted) return;
    for (const name of ['startAt', 'timeZone', 'rules'] as const) {
      form.setValue(name, inherited[name], { shouldDirty: true });
    }
  }

  return (
    <Section title="When and where">
      {events.length > 0 && (
        <FieldFrame label="Event" error={fieldState.error?.message}>
          <Select
            variant="field"
            label="Event"
            options={buildEventOptions(events)}
            value={field.value}
            onChange={selectEvent}
          />
        </FieldFrame>
      )}
      {event?.publishFullNames && (
        <Notice
          tone="warning"
          message="This event shows players’ full names in public. Jersey-only and hidden players stay private."
        />
      )}
      <FieldRow>
        <DateTimeField control={control} name="startAt" label="Date" mode="date" />
        <DateTimeField control={control} name="startAt" label="Start time" mode="time" />
      </FieldRow>
      <TimeZoneField control={control} name="timeZone" label="Time zone" />
      {event ? (
        <SelectField
          control={control}
          name="court"
          label="Court"
          options={buildCourtOptions(event)}
        />
      ) : (
        <TextField
          control={control}
          name="court"
          label="Gym or court (optional)"
          placeholder="Main gym"
          autoCapitalize="words"
        />
      )}
    </Section>
  );
}
