import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { SingleChoiceProps } from './choices';
import { Field, type FieldProps } from './Field';

export type ChoiceFieldProps<Value> = FieldProps & SingleChoiceProps<Value>;

export function ChoiceField<Value>({
  choices,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipRow role="radiogroup" aria-label={fieldProps.label}>
        {choices.map((choice, index) => (
          <Chip
            key={index}
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
