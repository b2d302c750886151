import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { TextField, type TextFieldProps } from './TextField';

/** Binds a field to react-hook-form. `Output` is the type that the form's resolver returns. */
interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'errorText'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<TextFieldProps>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<ChoiceFieldProps<unknown>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      value={field.value}
      onChange={field.onChange}
      errorText={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<DateTimeFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      errorText={fieldState.error?.message}
      {...props}
    />
  );
}
