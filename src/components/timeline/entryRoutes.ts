import type { Href } from 'expo-router';

import type { TimelineEntryResponse, TimelineKind } from '@/network/generated';

type GetHref = (entry: TimelineEntryResponse) => Href;

/** The screen that shows the source of each kind of entry. */
export const ENTRY_ROUTES: Record<TimelineKind, GetHref> = {
  weight: ({ id, weightKg, occurredOn }) => ({
    pathname: '/weight',
    params: { id, kg: weightKg, measuredOn: occurredOn },
  }),
  symptom: ({ id }) => `/symptoms/${id}`,
  liveCheck: ({ id }) => `/symptoms/${id}`,
  healthCheck: ({ id }) => `/health-check/${id}`,
  nutritionScan: ({ id }) => `/nutrition/${id}`,
  record: ({ id }) => `/records/${id}`,
  reminder: ({ id }) => `/reminders/${id}`,
};
