import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { getErrorMessage } from '@/i18n/errorMessages';
import { hasErrorCode } from '@/network/ApiError';

import { Chip } from './Chip';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton, SkeletonRows } from './Skeleton';

export interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
    refetch: () => Promise<unknown>;
  };
  /** The content of the loading skeleton. Defaults to list rows. */
  skeleton?: ReactNode;
  /** Renders the data, or an `EmptyState` when it holds nothing. */
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading, offline and error states, and its cached data wherever there is any. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const { data, error, fetchStatus } = query;
  const retryAction = { label: t('actions.retry'), onPress: () => void query.refetch() };
  const hasFailed = error !== null && fetchStatus === 'idle';
  const isDeleted = hasFailed && hasErrorCode(error, 'not_found');

  if (data !== undefined && !isDeleted) {
    return (
      <>
        {hasFailed && (
          <View style={styles.notice}>
            <Notice tone="warning" actions={<Chip {...retryAction} />}>
              {t('states.refreshFailed')}
            </Notice>
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('states.errorTitle')}
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
