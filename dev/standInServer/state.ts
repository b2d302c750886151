import type {
  BodyArea,
  BoosterProposal,
  HealthCheckResponse,
  MediaRef,
  MessageResponse,
  NutritionScanResponse,
  PetDraftResponse,
  PetResponse,
  PhotoProblem,
  RecordResponse,
  ReminderResponse,
  StepAnswers,
  Subscription,
  SymptomResponse,
  TimelineEntryResponse,
  UserResponse,
} from '@/network/generated';

export function createState() {
  return {
    users: [] as UserResponse[],
    userIdsByToken: {} as Record<string, string | undefined>,
    /** Overrides what the user's plan implies. */
    subscription: {} as Partial<Subscription>,
    pets: [] as PetResponse[],
    healthChecks: [] as HealthCheckResponse[],
    draftSteps: {} as Partial<Record<BodyArea, StepAnswers>>,
    /** The next results of the photo quality check, consumed in order. */
    scriptedPhotoProblems: [] as PhotoProblem[],
    media: [] as MediaRef[],
    /** Newest first. */
    records: [] as RecordResponse[],
    timelineEntries: [] as TimelineEntryResponse[],
    symptoms: [] as SymptomResponse[],
    /** Reported as the number of records, and of timeline entries, that the plan hides. */
    hiddenRowCount: 0,
    /** Oldest first. */
    messages: [] as MessageResponse[],
    /** Newest first. */
    nutritionScans: [] as NutritionScanResponse[],
    reminders: [] as ReminderResponse[],
    boosterProposals: [] as BoosterProposal[],
    /** The next answers to messages, consumed in order. */
    scriptedAnswers: [] as Partial<MessageResponse>[],
    scriptedCheckIns: [] as Partial<MessageResponse>[],
    /** The next replies of the add-pet conversation, consumed in order. */
    scriptedDraftReplies: [] as Partial<PetDraftResponse>[],
  };
}

export type StandInState = ReturnType<typeof createState>;
