import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/design/tokens';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { ErrorNotice } from './ErrorNotice';
import { BackHeader, navigateBack } from './Headers';
import { Screen, useScreenPadding } from './Screen';

interface FormScreenProps {
  title: string;
  children: ReactNode;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  /** The failure of the last submission. */
  error?: Error | null;
  /** Leaving asks for confirmation. */
  hasUnsavedChanges?: boolean;
  /** Set once the form is saved. The screen lifts its discard guard and then calls `onFinished`. */
  isFinished?: boolean;
  /** Defaults to going back. */
  onFinished?: () => void;
  /** Secondary buttons under the submit button. */
  secondaryActions?: ReactNode;
}

/** A form that scrolls its focused field above the keyboard. */
export function FormScreen({
  title,
  children,
  submitLabel,
  onSubmit,
  isSubmitting = false,
  error = null,
  hasUnsavedChanges = false,
  isFinished = false,
  onFinished = navigateBack,
  secondaryActions,
}: FormScreenProps) {
  const padding = useScreenPadding();
  const leaveScreen = useEffectEvent(onFinished);

  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  return (
    <Screen header={<BackHeader title={title} />} isOfflinePillHidden>
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
        <ErrorNotice error={error} />
        <Button label={submitLabel} isLoading={isSubmitting || isFinished} onPress={onSubmit} />
        {secondaryActions}
      </KeyboardAwareScrollView>
      <DiscardGuard isEnabled={hasUnsavedChanges && !isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
