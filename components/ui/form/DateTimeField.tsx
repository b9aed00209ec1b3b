import { useController, type FieldValues } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';

import { FieldFrame, type FieldProps } from './FieldFrame';

/** Edits the date or the time of a Date value, in the device's time zone. */
export function DateTimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { mode: 'date' | 'time' },
) {
  const { control, name, label, hint, mode } = props;
  const { DateTimeInput } = useServices();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput label={label} mode={mode} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
