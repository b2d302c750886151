import type { DocumentType, TimelineKind } from '@/network/generated';

/**
 * A key starts with the server's name for the resource, followed by the pet id where the data
 * belongs to one pet, so that `[resource]` or `[resource, petId]` invalidates it.
 */
export const queryKeys = {
  account: () => ['account'] as const,
  subscription: () => ['account', 'subscription'] as const,
  planOffers: () => ['store', 'offers'] as const,
  entitlement: () => ['store', 'entitlement'] as const,
  pets: () => ['pets'] as const,
  checkIn: (petId: string) => ['checkIn', petId] as const,
  allMessages: () => ['messages'] as const,
  messages: (petId: string) => ['messages', petId] as const,
  timeline: (petId: string) => ['timeline', petId] as const,
  timelineEntries: (petId: string, kinds: readonly TimelineKind[]) =>
    ['timeline', petId, 'entries', kinds] as const,
  weights: (petId: string) => ['timeline', petId, 'weights'] as const,
  healthCheck: (checkId: string) => ['timeline', 'healthCheck', checkId] as const,
  healthCheckDraft: (petId: string) => ['healthCheckDraft', petId] as const,
  unsavedSteps: (petId: string) => ['unsavedSteps', petId] as const,
  symptom: (symptomId: string) => ['timeline', 'symptom', symptomId] as const,
  nutritionScans: (petId: string) => ['timeline', petId, 'nutritionScans'] as const,
  nutritionScan: (scanId: string | undefined) => ['timeline', 'nutritionScan', scanId] as const,
  records: (petId: string) => ['records', petId] as const,
  recordList: (petId: string, type: DocumentType | null, search: string) =>
    ['records', petId, { type, search }] as const,
  record: (recordId: string) => ['records', 'detail', recordId] as const,
  reminders: () => ['reminders'] as const,
  reminderList: (petId?: string) => ['reminders', 'list', petId ?? 'all'] as const,
  reminder: (reminderId: string) => ['reminders', 'detail', reminderId] as const,
  boosterProposals: () => ['reminders', 'boosterProposals'] as const,
  notificationPermission: () => ['notificationPermission'] as const,
  timeZone: () => ['timeZone'] as const,
};
