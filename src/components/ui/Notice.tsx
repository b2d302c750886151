import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { toneColors } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

import { ChipRow } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: 'information-circle',
  primary: 'sparkles',
  success: 'checkmark-circle',
  warning: 'information-circle',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  /** The text, which may contain nested `Text` elements. */
  children: ReactNode;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  /** Chips shown under the text. */
  actions?: ReactNode;
}

export function Notice({ children, tone = 'primary', icon, actions }: NoticeProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' && typeof children === 'string' ? children : null);
  const { foreground, background } = toneColors[tone];
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <Column gap="xs" fill>
        <Text variant="note" role={tone === 'danger' ? 'alert' : undefined}>
          {children}
        </Text>
        <ChipRow>{actions}</ChipRow>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
});
