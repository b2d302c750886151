/**
 * A key starts with the server's name for the resource, followed by the pet id where the data
 * belongs to one pet, so that `[resource]` or `[resource, petId]` invalidates it.
 */
export const queryKeys = {
  account: () => ['account'] as const,
  pets: () => ['pets'] as const,
  checkIn: (petId: string) => ['checkIn', petId] as const,
  messages: (petId: string) => ['messages', petId] as const,
  timeline: (petId: string) => ['timeline', petId] as const,
  records: (petId: string) => ['records', petId] as const,
  reminders: () => ['reminders'] as const,
};
