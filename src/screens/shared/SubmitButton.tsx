import type { ReactElement } from 'react';

import { Button, Notice } from '@/components';

import type { FormSubmission } from './useFormSubmit';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
  isDestructive?: boolean;
}

export function SubmitButton({ label, submission, isDestructive }: SubmitButtonProps): ReactElement {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={label}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={submit}
        isLoading={isSubmitting}
      />
    </>
  );
}
