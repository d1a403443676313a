import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type Props = FieldProps & InputProps;

export function TextField({ hint, error, ...input }: Props): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <Input invalid={Boolean(error)} {...input} />
    </Field>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` whose value and error belong to a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}
