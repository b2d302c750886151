import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { TimelineKind } from '@/network/generated';
import { cursorPagination, flattenPages } from '@/query/pagination';
import { queryKeys } from '@/query/queryKeys';
import { fetchSymptom, fetchTimeline } from '@/services/timelineService';

/** Lists the entries of `kinds`, or all entries when `kinds` is empty. */
export function useTimeline(petId: string, kinds: readonly TimelineKind[]) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.timelineEntries(petId, kinds),
    queryFn: ({ pageParam }) => fetchTimeline(petId, kinds, pageParam),
    select: (data) => ({
      entries: flattenPages(data),
      hiddenCount: data.pages[0]?.hiddenEntryCount ?? 0,
    }),
  });
}

export function useSymptom(symptomId: string) {
  return useQuery({
    queryKey: queryKeys.symptom(symptomId),
    queryFn: () => fetchSymptom(symptomId),
  });
}
