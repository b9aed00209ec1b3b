import { useController, type FieldValues } from 'react-hook-form';

import type { Option } from '../options';
import { Select } from '../Select';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function SelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: readonly Option<unknown>[]; placeholder?: string },
) {
  const { control, name, hint, ...selectProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={props.label} hint={hint} error={fieldState.error?.message}>
      <Select variant="field" value={field.value} onChange={field.onChange} {...selectProps} />
    </FieldFrame>
  );
}
