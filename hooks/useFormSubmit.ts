import { useEffect, useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/services/apiError';

const INVALID_INPUT_MESSAGE = 'Check the fields marked in red.';

/** Returns the form field that an API error names. An item's error belongs to its list. */
function findErrorField(error: unknown, values: FieldValues): string | null {
  if (!(error instanceof ApiError) || !error.field) return null;
  const fieldName = error.field.replace(/[.[]\d.*$/, '');
  return get(values, fieldName) === undefined ? null : fieldName;
}

/** Validates and submits a form at most once at a time, and keeps its input after a failure. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  // A second tap can arrive before the render that disables the button.
  const isInFlightRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The message describes the last attempt, so the next edit clears it.
  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && setErrorMessage(null),
    });
  }, [form]);

  function reportInvalidInput() {
    setErrorMessage(INVALID_INPUT_MESSAGE);
  }

  function reportFailure(error: unknown) {
    const message = getErrorMessage(error);
    const fieldName = findErrorField(error, form.getValues());
    if (!fieldName) return setErrorMessage(message);
    form.setError(fieldName as FieldPath<Values>, { message }, { shouldFocus: true });
    reportInvalidInput();
  }

  async function saveValues(values: Output) {
    await onSubmit(values);
    // The saved values become the defaults, so the form no longer counts as unsaved.
    form.reset(form.getValues());
  }

  async function submit() {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    await form.handleSubmit(saveValues, reportInvalidInput)().catch(reportFailure);
    isInFlightRef.current = false;
    setIsSubmitting(false);
  }

  return { submit, isSubmitting, errorMessage, reportInvalidInput };
}
