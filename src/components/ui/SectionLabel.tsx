import type { ColorName } from '@/design/colors';

import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  color?: ColorName;
}

export function SectionLabel({ children, color = 'textMuted' }: SectionLabelProps) {
  return (
    <Text role="heading" variant="label" color={color}>
      {children}
    </Text>
  );
}
