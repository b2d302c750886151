import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

import { QueuedModal } from './QueuedModal';
import { Text } from './Text';

interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ isOpen, title, onClose, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.lg;
  return (
    <QueuedModal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={[styles.content, { paddingVertical }]}
      >
        <View onAccessibilityEscape={onClose} style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 352,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
