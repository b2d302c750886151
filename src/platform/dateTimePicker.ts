/** The picker is mounted under its field while it is open. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called by a picker that is a dialog, when the dialog closes. */
  onClose: () => void;
}
