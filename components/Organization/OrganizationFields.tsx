import type { Control } from 'react-hook-form';

import { SegmentedField } from '@/components/ui/form/SegmentedField';
import { TextField } from '@/components/ui/form/TextField';
import { PROGRAM_TYPE_OPTIONS } from '@/constants/programs';
import type { Schema } from '@/types/api';

export function OrganizationFields({
  control,
}: {
  control: Control<Schema<'OrganizationFields'>>;
}) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Club or school name"
        placeholder="Northside Basketball"
        autoCapitalize="words"
      />
      <SegmentedField control={control} name="type" label="Type" options={PROGRAM_TYPE_OPTIONS} />
    </>
  );
}
