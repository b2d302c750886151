import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { openPaywall } from '@/components/billing/usePremiumGate';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';

type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: () => unknown };

/** A list's `onEndReached`. After a failure, only the footer's button fetches again. */
export function fetchMoreRows(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}

interface HistoryFooterProps {
  query: PagedQuery;
  /** Says how many rows the free plan hides. Null when it hides none. */
  hiddenText: string | null;
}

/** The end of a paged history list. */
export function HistoryFooter({ query, hiddenText }: HistoryFooterProps) {
  const { t } = useTranslation(['timeline', 'common']);
  const { colors } = useTheme();
  return (
    <Column style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('common:states.loading')} color={colors.primary} />
      )}
      {query.isFetchNextPageError && !query.isFetching && (
        <Notice
          tone="warning"
          actions={<Chip label={t('common:actions.retry')} onPress={query.fetchNextPage} />}
        >
          {t('moreFailed')}
        </Notice>
      )}
      {hiddenText && !query.hasNextPage && (
        <Notice
          icon="lock-closed"
          actions={<Chip label={t('seePremium')} onPress={() => openPaywall('history')} />}
        >
          {hiddenText}
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
});
