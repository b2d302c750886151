import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** The failure of the confirmed action. A toast would be hidden behind the dialog. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  error = null,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog isOpen={isOpen} title={title} onClose={onCancel}>
      <Text color="textMuted">{message}</Text>
      <ErrorNotice error={error} />
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={onCancel} />
      </Column>
    </Dialog>
  );
}
