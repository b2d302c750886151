import { max } from 'date-fns/max';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { formatFullDate, formatTime } from '@/domain/dates';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { usePlatformServices } from '@/platform/PlatformServices';

import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: Date | null;
  onChange: (value: Date | null) => void;
  isClearable?: boolean;
}

export function DateTimeField({
  mode,
  minimumDate,
  maximumDate,
  value,
  onChange,
  isClearable = false,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatformServices();
  const boxStyles = useFieldBoxStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, errorText } = fieldProps;
  const [defaultValue] = useState(() => new Date());
  const pickerValue = value ?? max([defaultValue, minimumDate ?? defaultValue]);
  const formatValue = mode === 'date' ? formatFullDate : formatTime;
  const valueText = value ? formatValue(value) : t('fields.choose');

  function togglePicker() {
    Keyboard.dismiss();
    // A wheel reports only changes, so the value that it opens on is taken as chosen.
    if (!value && Platform.OS === 'ios') onChange(pickerValue);
    setIsPickerOpen(!isPickerOpen);
  }

  function clearValue() {
    setIsPickerOpen(false);
    onChange(null);
  }

  return (
    <Field {...fieldProps}>
      <Row gap="xs">
        <Touchable
          aria-label={`${label}, ${valueText}`}
          onPress={togglePicker}
          style={[boxStyles.box, styles.fill, !!errorText && boxStyles.invalid]}
        >
          <Text color={value ? 'text' : 'textMuted'} style={styles.fill}>
            {valueText}
          </Text>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="textMuted" />
        </Touchable>
        {isClearable && value && (
          <IconButton
            icon="close-circle"
            tone="plain"
            label={t('fields.clear', { label })}
            onPress={clearValue}
          />
        )}
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          label={label}
          mode={mode}
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
