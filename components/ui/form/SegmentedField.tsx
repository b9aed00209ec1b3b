import { useController, type FieldValues } from 'react-hook-form';

import type { Option } from '../options';
import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function SegmentedField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: readonly Option<unknown>[] },
) {
  const { control, name, hint, ...controlProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={props.label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl value={field.value} onChange={field.onChange} {...controlProps} />
    </FieldFrame>
  );
}
