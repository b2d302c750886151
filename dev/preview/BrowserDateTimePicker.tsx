import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { useTheme } from '@/design/theme';
import { fontFamilies } from '@/design/tokens';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const { scheme } = useTheme();
  const inputFormat = INPUT_FORMATS[mode];
  return (
    <input
      autoFocus
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={({ target }) => {
        const pickedValue = parse(target.value, inputFormat, value);
        if (target.validity.valid && isValid(pickedValue)) onChange(pickedValue);
      }}
      style={{ padding: 12, colorScheme: scheme, font: `16px ${fontFamilies.regular}` }}
    />
  );
}
