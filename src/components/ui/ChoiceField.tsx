import { Chip } from './Chip';
import type { SingleChoiceProps } from './choices';
import { Field, type FieldProps } from './Field';
import { Row } from './Stack';

export type ChoiceFieldProps<Value> = FieldProps & SingleChoiceProps<Value>;

export function ChoiceField<Value>({
  choices,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" wrap>
        {choices.map((choice, index) => (
          <Chip
            key={index}
            role="radio"
            size="large"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
