import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';

import { OfflinePill } from './OfflinePill';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** A `TabHeader` or a `BackHeader`. */
  header: ReactNode;
  children: ReactNode;
  /** Pinned under the content, above the home indicator. */
  footer?: ReactNode;
  /** Set on screens that show no server data. */
  isOfflinePillHidden?: boolean;
}

/** The frame of a screen. Its child is a list or a `ScreenScrollView`. */
export function Screen({ header, children, footer, isOfflinePillHidden = false }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      {!isOfflinePillHidden && <OfflinePill />}
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      )}
    </View>
  );
}

/** The padding of a screen's scrolling content, for `contentContainerStyle`. */
export function useScreenPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.xl,
  };
}

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScrollView({ children, onRefresh }: ScreenScrollViewProps) {
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
