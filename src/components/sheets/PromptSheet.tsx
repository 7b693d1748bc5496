import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/lib/errors';

import { showErrorToast } from '../feedback/toastStore';
import { FormField } from '../forms/FormField';
import type { TextFieldProps } from '../forms/TextField';
import { Confirmation, type ConfirmationProps } from './ConfirmationSheet';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface PromptProps extends Pick<
  ConfirmationProps,
  'title' | 'message' | 'icon' | 'confirmLabel' | 'isDestructive' | 'onClose'
> {
  field: Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;
  initialValue?: string;
  /** Its messages must be user text. */
  schema?: z.ZodType<string, string>;
  /** The sheet closes when this resolves, and shows the error under the field when it rejects. */
  onSubmit: (value: string) => Promise<unknown>;
}

function Prompt({
  field,
  initialValue = '',
  schema = z.string(),
  onSubmit,
  ...props
}: PromptProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const submit = form.handleSubmit(({ value }) =>
    onSubmit(value).then(props.onClose, (error: unknown) =>
      form.setError('value', { message: getErrorMessage(error) }, { shouldFocus: true }),
    ),
  );
  const { isSubmitting } = form.formState;

  function handleConfirm(): void {
    if (!isSubmitting) submit().catch(showErrorToast);
  }

  return (
    <Confirmation {...props} onConfirm={handleConfirm} isLoading={isSubmitting}>
      <FormField
        autoFocus
        returnKeyType="done"
        {...field}
        form={form}
        name="value"
        onSubmitEditing={handleConfirm}
      />
    </Confirmation>
  );
}

/** Asks for one line of text, or for a password. */
export function PromptSheet({ isVisible, ...props }: PromptProps & SheetVisibilityProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={props.onClose} label={props.title}>
      <Prompt {...props} />
    </Sheet>
  );
}
