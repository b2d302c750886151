import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { useScreenPadding } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { WeightCard } from '@/components/weights/WeightCard';
import { spacing } from '@/design/tokens';
import { buildTimelineRows, type TimelineRow } from '@/domain/timelineRows';
import { useTimeline } from '@/hooks/useTimeline';
import { useWeights } from '@/hooks/useWeights';
import type { PetResponse, TimelineKind } from '@/network/generated';

import { fetchMoreRows, HistoryFooter } from './HistoryFooter';
import { TimelineEntryRow } from './TimelineEntryRow';

const KINDS_BY_FILTER = {
  all: [],
  symptoms: ['symptom', 'liveCheck'],
  records: ['record'],
  checks: ['healthCheck', 'liveCheck'],
  weight: ['weight'],
  food: ['nutritionScan'],
  care: ['reminder'],
} satisfies Record<string, TimelineKind[]>;

type Filter = keyof typeof KINDS_BY_FILTER;

const FILTERS = Object.keys(KINDS_BY_FILTER) as Filter[];

export function Timeline({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('timeline');
  const [filter, setFilter] = useState<Filter>('all');
  const query = useTimeline(pet.id, KINDS_BY_FILTER[filter]);
  const weightsQuery = useWeights(pet.id);
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), weightsQuery.refetch()]),
  );
  const { entries, hiddenCount = 0 } = query.data ?? {};
  const rows = useMemo(() => buildTimelineRows(entries ?? []), [entries]);

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        icon="pulse"
        title={hiddenCount > 0 ? t('empty.hiddenTitle') : t('empty.title', { name: pet.name })}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => router.navigate('/') }}
      />
    ) : (
      <EmptyState
        icon="funnel-outline"
        title={hiddenCount > 0 ? t('empty.hiddenTitle') : t('noMatch.title')}
        message={t('noMatch.message', { name: pet.name })}
        action={{
          label: t('noMatch.action'),
          variant: 'secondary',
          onPress: () => setFilter('all'),
        }}
      />
    );

  const header = (
    <Column gap="sm">
      <WeightCard pet={pet} />
      <FilterChips
        label={t('filter')}
        choices={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <View style={styles.fullWidth}>
        <QueryState query={query}>{() => rows.length === 0 && emptyState}</QueryState>
      </View>
    </Column>
  );

  function renderRow({ item: row, index }: { item: TimelineRow; index: number }) {
    if (row.type === 'month') {
      return (
        <View style={[styles.month, index > 0 && styles.laterMonth]}>
          <SectionLabel>{row.label}</SectionLabel>
        </View>
      );
    }
    return (
      <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        <TimelineEntryRow entry={row.entry} isReadOnly={pet.status !== 'active'} />
      </ListGroupItem>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={
        <HistoryFooter
          query={query}
          hiddenText={hiddenCount > 0 ? t('hidden', { count: hiddenCount }) : null}
        />
      }
      onEndReached={() => fetchMoreRows(query)}
      // A new entry at the top must show, rather than push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  // The query's states bring their own side padding.
  fullWidth: { marginHorizontal: -spacing.lg },
  month: { paddingBottom: spacing.md },
  laterMonth: { paddingTop: spacing.lg },
});
