import { Icon } from './Icon';

/** The circle that shows whether a radio or checkbox row is selected. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} color="inputBorder" />
  );
}
