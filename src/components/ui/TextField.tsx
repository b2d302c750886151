import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit shown after the value. */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  errorText,
  suffix,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <View
        style={[boxStyles.box, isFocused && boxStyles.focused, !!errorText && boxStyles.invalid]}
      >
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
