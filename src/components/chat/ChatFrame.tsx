import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/design/theme';

interface ChatFrameProps {
  header: ReactNode;
  /** The messages, then the composer. */
  children: ReactNode;
  /** A tab bar already clears the home indicator. */
  hasTabBar: boolean;
}

/** Keeps the composer above the keyboard and the home indicator. */
export function ChatFrame({ header, children, hasTabBar }: ChatFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, { paddingBottom, backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Screen header={header}>{children}</Screen>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
