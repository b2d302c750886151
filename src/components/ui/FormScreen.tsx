import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { ErrorNotice } from './ErrorNotice';
import { BackHeader, navigateBack } from './Headers';
import { Screen } from './Screen';
import { Text } from './Text';

// Keeps the hint or error under the focused field visible.
const FOCUSED_FIELD_MARGIN = 44;

interface FormScreenProps {
  title: string;
  children: ReactNode;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  /** The failure of the last submission. */
  error?: Error | null;
  /** Says so above the submit button. For a form whose invalid field may be scrolled out of view. */
  hasInvalidFields?: boolean;
  /** Leaving asks for confirmation. */
  hasUnsavedChanges?: boolean;
  /** Set once the form is saved. The screen lifts its discard guard and then calls `onFinished`. */
  isFinished?: boolean;
  /** Defaults to going back. */
  onFinished?: () => void;
  /** Secondary buttons under the fields. */
  secondaryActions?: ReactNode;
}

/** A form whose submit button and focused field stay above the keyboard. */
export function FormScreen({
  title,
  children,
  submitLabel,
  onSubmit,
  isSubmitting = false,
  error = null,
  hasInvalidFields = false,
  hasUnsavedChanges = false,
  isFinished = false,
  onFinished = navigateBack,
  secondaryActions,
}: FormScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const leaveScreen = useEffectEvent(onFinished);

  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  return (
    <Screen header={<BackHeader title={title} />} isOfflinePillHidden>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        {secondaryActions}
      </KeyboardAwareScrollView>
      {/* An open keyboard covers the bottom inset. */}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {hasInvalidFields ? (
          <Text variant="caption" color="danger" align="center">
            {t('fields.invalid')}
          </Text>
        ) : (
          <ErrorNotice error={error} />
        )}
        <Button label={submitLabel} isLoading={isSubmitting || isFinished} onPress={onSubmit} />
      </KeyboardStickyView>
      <DiscardGuard isEnabled={hasUnsavedChanges && !isFinished} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
