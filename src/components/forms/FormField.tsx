import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The field that Return moves to. The last field passes `onSubmitEditing` instead. */
  nextName?: FieldPath<Values>;
}

/** A text field bound to react-hook-form. It shows its error's `message`, which must be user text. */
export function FormField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      returnKeyType={nextName ? 'next' : 'go'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
