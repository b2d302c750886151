import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useSessionStore } from '@/stores/sessionStore';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Controls at the right edge. */
  actions?: ReactNode;
}

export function navigateToFirstScreen(): void {
  router.replace(useSessionStore.getState().session ? '/' : '/welcome');
}

/** Goes back, or to the first screen when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToFirstScreen();
}

/** The spacing shared by all headers. */
export function HeaderBar({ children }: { children: ReactNode }) {
  return (
    <Row gap="sm" style={styles.bar}>
      {children}
    </Row>
  );
}

export function TabHeader({ title, actions }: HeaderProps) {
  return (
    <HeaderBar>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.tabTitle}>
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}

export function BackHeader({
  title,
  actions,
  onBack = navigateBack,
}: HeaderProps & { onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" tone="solid" label={t('actions.back')} onPress={onBack} />
      <Text role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {actions ?? <View style={styles.spacer} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabTitle: { flexGrow: 1 },
  title: { flex: 1 },
  spacer: { width: sizes.touchTarget },
});
