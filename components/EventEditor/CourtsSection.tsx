import { useWatch, type UseFormReturn } from 'react-hook-form';

import { ChipListField } from '@/components/ui/form/ChipListField';
import { Section } from '@/components/ui/Section';
import { MAX_COURT_COUNT, type EventFormValues } from '@/schemas/event';
import { nameSchema } from '@/schemas/fields';

function getNextCourtName(courts: string[]): string {
  let number = courts.length + 1;
  while (courts.includes(`Court ${number}`)) number += 1;
  return `Court ${number}`;
}

export function CourtsSection({ form }: { form: UseFormReturn<EventFormValues> }) {
  const courts = useWatch({ control: form.control, name: 'courts' });
  const nextCourt = getNextCourtName(courts);
  const addAction = {
    label: `Add ${nextCourt}`,
    onPress: () => form.setValue('courts', [...courts, nextCourt], { shouldDirty: true }),
  };
  return (
    <Section title="Courts" action={courts.length < MAX_COURT_COUNT ? addAction : undefined}>
      <ChipListField
        control={form.control}
        name="courts"
        label="Court name"
        hint="Importing a schedule adds its courts for you."
        addLabel="Add named court"
        placeholder="Main gym"
        autoCapitalize="words"
        itemSchema={nameSchema}
        maxCount={MAX_COURT_COUNT}
      />
    </Section>
  );
}
