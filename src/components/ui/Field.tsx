import type { ReactNode } from 'react';

import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

import { Column } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  errorText?: string;
}

/** The label, hint and error text around a form control. */
export function Field({ label, hint, errorText, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(errorText);
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {errorText ? (
        <Text role="alert" variant="caption" color="danger">
          {errorText}
        </Text>
      ) : null}
      {hint && !errorText ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
