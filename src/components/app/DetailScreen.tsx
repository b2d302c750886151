import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumOnly } from '@/components/billing/PremiumOnly';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader, navigateBack } from '@/components/ui/Headers';
import { QueryState, type QueryStateProps } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { hasErrorCode } from '@/network/ApiError';

interface DetailScreenProps<Data> {
  title: string;
  actions?: ReactNode;
  query: QueryStateProps<Data>['query'];
  skeleton?: ReactNode;
  /** Omitted by a form, which uses this screen only until its data has loaded. */
  children?: (data: Data) => ReactNode;
}

/** The screen of one item, with its query's states and pull to refresh. */
export function DetailScreen<Data>({
  title,
  actions,
  query,
  skeleton,
  children,
}: DetailScreenProps<Data>) {
  const { t } = useTranslation(['common', 'errors']);

  function renderContent() {
    // The server rejects a link's malformed id as an invalid request.
    if (hasErrorCode(query.error, 'not_found', 'invalid_request')) {
      return (
        <EmptyState
          icon="compass-outline"
          tone="neutral"
          title={t('states.missingTitle')}
          message={t('errors:not_found')}
          action={{ label: t('states.missingAction'), onPress: navigateBack }}
        />
      );
    }
    const content = (
      <QueryState query={query} skeleton={skeleton}>
        {(data) => (
          <ScreenScrollView onRefresh={query.refetch}>{children?.(data)}</ScreenScrollView>
        )}
      </QueryState>
    );
    const isOutsideHistory = hasErrorCode(query.error, 'outside_history_window');
    return isOutsideHistory ? <PremiumOnly reason="history">{content}</PremiumOnly> : content;
  }

  return <Screen header={<BackHeader title={title} actions={actions} />}>{renderContent()}</Screen>;
}
