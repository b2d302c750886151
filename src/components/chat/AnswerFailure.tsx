import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FindVetButton } from '@/components/emergency/FindVetButton';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { getErrorMessage } from '@/i18n/errorMessages';
import { isRefusal } from '@/network/ApiError';

interface AnswerFailureProps {
  error: Error | null;
  onRetry: () => void;
  /** Further chips, after "Try again". */
  children?: ReactNode;
}

export function AnswerFailure({ error, onRetry, children }: AnswerFailureProps) {
  const { t } = useTranslation(['common', 'errors']);
  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        actions={
          <>
            <Chip label={t('actions.retry')} icon="refresh" onPress={onRetry} />
            {children}
          </>
        }
      >
        {isRefusal(error) ? getErrorMessage(error) : t('errors:assistant_unavailable')}
      </Notice>
      <FindVetButton variant="secondary" />
    </Column>
  );
}
