import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { showErrorToast } from '@/components';
import { getErrorCode } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { usePlayHaptic } from '@/state/haptics';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** The user text of a failure that belongs to no field. */
  errorMessage: string | null;
}

/** Validates `form` and runs `action`. A failure shows under the field that `fieldsByErrorCode` names for it. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<void>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>>,
): FormSubmission {
  const playHaptic = usePlayHaptic();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isSubmitting } = form.formState;

  function showFailure(error: unknown): void {
    playHaptic('error');
    const fieldName = fieldsByErrorCode[getErrorCode(error)];
    if (fieldName) form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    else setErrorMessage(getErrorMessage(error));
  }

  function submit(): void {
    if (isSubmitting) return;
    setErrorMessage(null);
    form
      .handleSubmit((values) => action(values).catch(showFailure))()
      .catch(showErrorToast);
  }

  return { submit, isSubmitting, errorMessage };
}
