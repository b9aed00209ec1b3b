import { useController, type FieldValues } from 'react-hook-form';

import { ListGroup } from '../ListGroup';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  return (
    <ListGroup>
      <SwitchRow title={label} description={hint} value={field.value} onChange={field.onChange} />
    </ListGroup>
  );
}
