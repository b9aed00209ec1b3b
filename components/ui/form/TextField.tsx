import { Controller, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextBoxProps, 'value' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, onChangeText, ...textBoxProps } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextBox
          {...textBoxProps}
          ref={field.ref}
          value={field.value ?? ''}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    />
  );
}
