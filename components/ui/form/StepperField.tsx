import { useController, type FieldValues } from 'react-hook-form';

import { Stepper, type StepperProps } from '../Stepper';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function StepperField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Omit<StepperProps, 'value' | 'onChange'>,
) {
  const { control, name, hint, ...stepperProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame hint={hint} error={fieldState.error?.message}>
      <Stepper value={field.value} onChange={field.onChange} {...stepperProps} />
    </FieldFrame>
  );
}
