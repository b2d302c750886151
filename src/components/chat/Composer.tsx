import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_MESSAGE_LENGTH } from '@/config/limits';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

interface ComposerProps {
  placeholder: string;
  onSend: (text: string) => void;
  /** The button before the text box. */
  leading?: ReactNode;
  /** Buttons inside the text box, after the text. */
  renderAccessories?: (hasText: boolean) => ReactNode;
  /** Allows sending without text. */
  hasAttachments?: boolean;
  isAutoFocused?: boolean;
  /** Keeps the draft, and refuses to send it. */
  isSendDisabled?: boolean;
}

/** Holds the draft text itself, so that typing re-renders nothing else. */
export function Composer({
  placeholder,
  onSend,
  leading,
  renderAccessories,
  hasAttachments = false,
  isAutoFocused = false,
  isSendDisabled = false,
}: ComposerProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const trimmedText = text.trim();
  const hasContent = trimmedText !== '' || hasAttachments;
  const isTooLong = trimmedText.length > MAX_MESSAGE_LENGTH;

  function sendText() {
    if (!hasContent || isTooLong || isSendDisabled) return;
    onSend(trimmedText);
    setText('');
  }

  return (
    <Column gap="sm" style={styles.container}>
      {isTooLong && (
        <Notice tone="danger">
          {t('composer.tooLong', { maximum: MAX_MESSAGE_LENGTH, length: trimmedText.length })}
        </Notice>
      )}
      <Row gap="sm" align="flex-end">
        {leading}
        <View style={[styles.box, isFocused && styles.focusedBox]}>
          <TextInput
            multiline
            autoFocus={isAutoFocused}
            aria-label={t('composer.label')}
            placeholder={placeholder}
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            enterKeyHint="send"
            submitBehavior="submit"
            blurOnSubmit
            onSubmitEditing={sendText}
            style={styles.input}
          />
          {renderAccessories?.(text !== '')}
        </View>
        {hasContent && (
          <IconButton
            icon="arrow-up"
            tone="solid"
            label={t('composer.send')}
            isDisabled={isTooLong || isSendDisabled}
            onPress={sendText}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  input: {
    alignSelf: 'center',
    maxHeight: 132,
    marginRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
}));
