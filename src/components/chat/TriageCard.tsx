import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toneColors } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';

import { TRIAGE_APPEARANCE } from './triageAppearance';

interface TriageCardProps {
  level: 'soon' | 'wait';
  timeWindow: string | null;
  children: ReactNode;
}

export function TriageCard({ level, timeWindow, children }: TriageCardProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { tone, icon } = TRIAGE_APPEARANCE[level];
  const { foreground, background } = toneColors[tone];
  return (
    <Card style={styles.card}>
      <Row style={[styles.verdict, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={28} color={foreground} />
        <Column gap="none" fill>
          <Text role="heading" variant="subheading" color={foreground}>
            {t(`triage.${level}.title`)}
          </Text>
          <Text variant="caption" color={foreground}>
            {level === 'wait' ? t('triage.wait.detail') : timeWindow}
          </Text>
        </Column>
      </Row>
      <Column style={styles.body}>{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  verdict: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { paddingHorizontal: spacing.lg, paddingBottom: 14 },
});
