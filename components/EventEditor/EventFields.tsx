import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { RulesSection } from '@/components/Rules/RulesSection';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FieldRow } from '@/components/ui/form/FieldRow';
import { TextField } from '@/components/ui/form/TextField';
import { TimeZoneField } from '@/components/ui/form/TimeZoneField';
import { Section } from '@/components/ui/Section';
import type { EventFormValues } from '@/schemas/event';

import { CourtsSection } from './CourtsSection';
import { FullNamesField } from './FullNamesField';
import { SlugField } from './SlugField';

type EventForm = UseFormReturn<EventFormValues>;

/** Moving the first day past the last day takes the last day along. */
function useEndDateAdjustment(form: EventForm) {
  const startTimeMs = useWatch({ control: form.control, name: 'startDate' }).getTime();
  useEffect(() => {
    if (form.getValues('endDate').getTime() >= startTimeMs) return;
    form.setValue('endDate', new Date(startTimeMs), { shouldDirty: true });
  }, [form, startTimeMs]);
}

export function EventFields({ form, savedSlug }: { form: EventForm; savedSlug?: string }) {
  const { control } = form;
  useEndDateAdjustment(form);
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Event name"
        placeholder="Winter Showcase"
        autoCapitalize="words"
      />
      <SlugField control={control} savedSlug={savedSlug} />
      <FieldRow>
        <DateTimeField control={control} name="startDate" label="First day" mode="date" />
        <DateTimeField control={control} name="endDate" label="Last day" mode="date" />
      </FieldRow>
      <TimeZoneField control={control} name="timeZone" label="Time zone" />
      <CourtsSection form={form} />
      <RulesSection
        control={control}
        name="rules"
        label="Rules"
        hint="Each game starts with these"
      />
      <Section title="Player names">
        <FullNamesField control={control} />
      </Section>
    </>
  );
}
