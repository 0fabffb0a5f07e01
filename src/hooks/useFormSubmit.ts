import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { toApiError, type ApiError } from '../services/api/apiError';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that concerns no single field. */
  formError: ApiError | null;
}

/** Validates `form` and calls `sendValues`. The server's field errors appear under their fields. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
): FormSubmission {
  const { isSubmitting } = form.formState;
  const [formError, setFormError] = useState<ApiError | null>(null);
  const validateAndSend = form.handleSubmit(async values => {
    Keyboard.dismiss();
    setFormError(null);
    try {
      await sendValues(values);
    } catch (cause) {
      const error = toApiError(cause);
      const entries = Object.entries(error.fieldErrors ?? {}).filter(([name]) => name in values);
      for (const [name, message] of entries) {
        form.setError(
          name as FieldPath<Values>,
          { message },
          { shouldFocus: name === entries[0]?.[0] },
        );
      }
      if (entries.length === 0) {
        setFormError(error);
      }
    }
  });
  function submitForm(): void {
    if (!isSubmitting) {
      void validateAndSend();
    }
  }
  return { submitForm, isSubmitting, formError };
}
