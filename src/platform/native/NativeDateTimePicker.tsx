import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useTheme } from '@/design/theme';

import type { DateTimePickerProps } from '../dateTimePicker';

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
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? 'default' : 'spinner'}
      themeVariant={scheme}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, pickedValue) => {
        if (isDialog) onClose();
        onChange(pickedValue);
      }}
      onDismiss={onClose}
    />
  );
}
