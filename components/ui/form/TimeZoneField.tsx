import { useWatch, type FieldValues } from 'react-hook-form';

import { getTimeZoneLabel, listTimeZones } from '@/utils/timeZones';

import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

export function TimeZoneField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const timeZone: string = useWatch({ control: props.control, name: props.name });
  const options = listTimeZones(timeZone).map((value) => ({
    value,
    label: getTimeZoneLabel(value),
  }));
  return <SelectField {...props} options={options} />;
}
