import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

import { Text } from './Text';

interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ isOpen, title, onClose, children }: DialogProps) {
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView bounces={false} style={styles.backdrop} contentContainerStyle={styles.content}>
        <View onAccessibilityEscape={onClose} style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 352,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
