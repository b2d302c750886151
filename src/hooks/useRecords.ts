import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type {
  DocumentType,
  ProfileOfferAnswer,
  RecordResponse,
  RecordSummary,
  RecordUpdate,
} from '@/network/generated';
import { cursorPagination, flattenPages } from '@/query/pagination';
import { queryKeys } from '@/query/queryKeys';
import {
  answerProfileOffer,
  deleteRecord,
  fetchRecord,
  fetchRecords,
  retryParsing,
  updateRecord,
} from '@/services/recordService';
import { useLiveUpdateStore } from '@/stores/liveUpdateStore';

import { useIsOnline } from './useIsOnline';

const DISCONNECTED_POLL_INTERVAL_MS = 3000;
// An event that arrives during a query's first fetch does not restart it.
const CONNECTED_POLL_INTERVAL_MS = 15_000;
const SEARCH_CACHE_TIME_MS = 60_000;
const PREFETCHED_RECORD_COUNT = 10;

function usePollInterval(): number {
  const isConnected = useLiveUpdateStore((state) => state.isConnected);
  return isConnected ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS;
}

function isPending(record: RecordSummary | undefined): boolean {
  return record?.parseStatus === 'pending';
}

export function useRecords(petId: string, type: DocumentType | null, search: string) {
  const pollInterval = usePollInterval();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.recordList(petId, type, search),
    queryFn: ({ pageParam }) => fetchRecords(petId, { type, search, cursor: pageParam }),
    select: (data) => ({
      records: flattenPages(data),
      hiddenCount: data.pages[0]?.hiddenRecordCount ?? 0,
    }),
    // Offline, the previous filter's rows would stay on screen as if they matched.
    placeholderData: isOnline ? keepPreviousData : undefined,
    refetchInterval: ({ state }) =>
      state.data && flattenPages(state.data).some(isPending) ? pollInterval : false,
    meta: { isPersisted: search === '' },
    gcTime: search === '' ? Infinity : SEARCH_CACHE_TIME_MS,
  });
}

function getRecordOptions(recordId: string) {
  return queryOptions({
    queryKey: queryKeys.record(recordId),
    queryFn: () => fetchRecord(recordId),
  });
}

/** Stores the details of the first `records`, so that they open offline without an earlier visit. */
export function usePrefetchRecords(records: RecordSummary[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const record of records?.slice(0, PREFETCHED_RECORD_COUNT) ?? []) {
      const options = getRecordOptions(record.id);
      const storedRecord = queryClient.getQueryData(options.queryKey);
      if (!isPending(record) && storedRecord?.parseStatus !== record.parseStatus) {
        void queryClient.prefetchQuery({ ...options, staleTime: 0 });
      }
    }
  }, [queryClient, records]);
}

export function useRecord(recordId: string) {
  const pollInterval = usePollInterval();
  return useQuery({
    ...getRecordOptions(recordId),
    refetchInterval: ({ state }) => (isPending(state.data) && !state.error ? pollInterval : false),
  });
}

/** Refetches what is derived from the pet's records. Resolves once the lists are current. */
export async function invalidateRecords(queryClient: QueryClient, petId: string): Promise<void> {
  for (const queryKey of [queryKeys.timeline(petId), queryKeys.reminders(), queryKeys.pets()]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  await queryClient.invalidateQueries({ queryKey: queryKeys.records(petId) });
}

function useRecordMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<RecordResponse>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (record) => {
      queryClient.setQueryData(queryKeys.record(record.id), record);
      void invalidateRecords(queryClient, record.petId);
    },
  });
}

export function useUpdateRecord(recordId: string) {
  return useRecordMutation((changes: RecordUpdate) => updateRecord(recordId, changes));
}

export function useRetryParsing(recordId: string) {
  return useRecordMutation<void>(() => retryParsing(recordId));
}

export function useAnswerProfileOffer(recordId: string) {
  return useRecordMutation((answer: ProfileOfferAnswer) => answerProfileOffer(recordId, answer));
}

export function useDeleteRecord({ id, petId }: RecordSummary) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteRecord(id),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: queryKeys.record(id) });
      // Citations of the record now read "Source removed".
      void queryClient.invalidateQueries({ queryKey: queryKeys.messages(petId) });
      void invalidateRecords(queryClient, petId);
    },
  });
}
