import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/design/theme';

import type { DateTimePickerProps } from '../dateTimePicker';

const isDialog = Platform.OS === 'android';

/** A dialog on Android, and a wheel under the field on iOS. */
export function NativeDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const { scheme } = useTheme();

  // On Android, a new callback resets the open dialog to `value`.
  const callbacks = useRef({ onChange, onClose });
  useEffect(() => {
    callbacks.current = { onChange, onClose };
  });
  const closePicker = useCallback(() => callbacks.current.onClose(), []);
  const changeValue = useCallback((_event: unknown, pickedValue: Date) => {
    if (isDialog) callbacks.current.onClose();
    callbacks.current.onChange(pickedValue);
  }, []);

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? 'default' : 'spinner'}
      themeVariant={scheme}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={changeValue}
      onDismiss={closePicker}
    />
  );
}
