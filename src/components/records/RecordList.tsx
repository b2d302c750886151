import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fetchMoreRows, HistoryFooter } from '@/components/timeline/HistoryFooter';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { useScreenPadding } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { spacing } from '@/design/tokens';
import { RECORD_TYPES } from '@/domain/records';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePrefetchRecords, useRecords } from '@/hooks/useRecords';
import { useRecordUploads } from '@/hooks/useRecordUploads';
import type { DocumentType, PetResponse } from '@/network/generated';

import { RecordRow } from './RecordRow';
import { RecordSearchField } from './RecordSearchField';
import { RecordUploadCard } from './RecordUploadCard';

const SEARCH_DELAY_MS = 250;

export function RecordList({ pet, onAdd }: { pet: PetResponse; onAdd: () => void }) {
  const { t } = useTranslation('records');
  const [type, setType] = useState<DocumentType | null>(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useRecords(pet.id, type, search);
  usePrefetchRecords(query.data?.records);
  const uploads = useRecordUploads(pet.id);
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const { records = [], hiddenCount = 0 } = query.data ?? {};
  const isFiltered = type !== null || searchText !== '' || search !== '' || query.isPlaceholderData;
  const hasNoRecords = query.data !== undefined && records.length === 0 && !isFiltered;

  function clearFilters() {
    setType(null);
    setSearchText('');
  }

  // A new record has no type or text yet, so a filter would hide it.
  const [knownUploadCount, setKnownUploadCount] = useState(uploads.length);
  if (uploads.length !== knownUploadCount) {
    setKnownUploadCount(uploads.length);
    if (uploads.length > knownUploadCount) clearFilters();
  }

  function renderEmptyState() {
    if (records.length > 0 || uploads.length > 0 || query.isPlaceholderData) return null;
    if (isFiltered) {
      return (
        <EmptyState
          icon="search"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={{ label: t('noMatch.action'), variant: 'secondary', onPress: clearFilters }}
        />
      );
    }
    const isActive = pet.status === 'active';
    return (
      <View style={hiddenCount === 0 && styles.firstUse}>
        <EmptyState
          icon="document-text"
          title={t(hiddenCount > 0 ? 'empty.hiddenTitle' : 'empty.title')}
          message={t(isActive ? 'empty.message' : 'empty.archivedMessage', { name: pet.name })}
          action={isActive ? { label: t('empty.action'), icon: 'add', onPress: onAdd } : undefined}
        />
      </View>
    );
  }

  const header = (
    <Column gap="sm">
      {uploads.map((upload) => (
        <RecordUploadCard key={upload.id} upload={upload} />
      ))}
      <View style={styles.fullWidth}>
        <QueryState query={query}>{renderEmptyState}</QueryState>
      </View>
    </Column>
  );

  return (
    <>
      {!hasNoRecords && (
        <Column gap="sm" style={styles.filters}>
          <RecordSearchField value={searchText} onChange={setSearchText} />
          <FilterChips
            label={t('filter')}
            choices={[null, ...RECORD_TYPES].map((value) => ({
              value,
              label: t(`filters.${value ?? 'all'}`),
            }))}
            value={type}
            onChange={setType}
          />
        </Column>
      )}
      <FlashList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === records.length - 1}>
            <RecordRow record={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <HistoryFooter
            query={query}
            hiddenText={hiddenCount > 0 ? t('hidden', { count: hiddenCount }) : null}
          />
        }
        onEndReached={() => fetchMoreRows(query)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={padding}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  // The query's states bring their own side padding.
  fullWidth: { marginHorizontal: -spacing.lg },
  firstUse: { paddingTop: 2 * spacing.xxl },
});
