import type { FieldValues } from 'react-hook-form';

import { ChipListField } from '@/components/ui/form/ChipListField';
import type { FieldProps } from '@/components/ui/form/FieldFrame';
import { emailSchema } from '@/schemas/fields';

const MAX_SCORER_COUNT = 10;

export function ScorerEmailsField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
) {
  return (
    <ChipListField
      {...props}
      label="Scorer e-mails"
      hint="They find their games under Manage after signing in."
      addLabel="Add scorer"
      placeholder="scorer@example.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      itemSchema={emailSchema}
      maxCount={MAX_SCORER_COUNT}
    />
  );
}
