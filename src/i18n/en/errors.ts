import type { ApiErrorCode } from '@/network/ApiError';

export const errors = {
  assistant_unavailable: 'Couldn’t answer right now. If this may be an emergency, contact a vet.',
  date_in_future: 'That date is in the future. Choose today or an earlier day.',
  email_not_sent: 'We couldn’t send the email. Check the address and try again.',
  file_too_large: 'That file is too large. The limit is 20 MB.',
  file_type_unsupported: 'That kind of file isn’t supported. Use a JPEG, PNG, HEIC or PDF.',
  file_unreadable: 'That file couldn’t be opened. It may be damaged.',
  google_token_invalid: 'Google couldn’t confirm your account. Try again, or continue with email.',
  ingredients_not_recognized:
    'None of that looks like an ingredient. Enter the list from the label, in English.',
  internal_error: 'Something went wrong on our side. Please try again.',
  invalid_request: 'Some of those details aren’t valid. Check them and try again.',
  label_unreadable:
    'The ingredient list couldn’t be read. Try a closer, sharper photo of just the list, or type it.',
  network_unreachable: 'This needs a connection. Check yours and try again.',
  not_found: 'This is no longer here. It may have been deleted.',
  outside_history_window: 'This is older than 30 days. It’s safely kept, and Premium shows it.',
  pet_archived: 'This pet is archived, so their history can be read but not changed.',
  pet_limit_reached: 'Your plan covers one pet. The Family plan covers all of them.',
  premium_required: 'This is part of Premium.',
  rate_limited: 'That was a lot of tries. Wait a few minutes, then try again.',
  reminder_already_done: 'That reminder is already marked done.',
  reminder_limit_reached: 'You’ve reached the limit on reminders. Delete one to add another.',
  service_unavailable: 'Pawlantern can’t be reached right now. Try again in a moment.',
  sign_in_code_expired: 'That code no longer works. Send a new one.',
  sign_in_code_incorrect: 'That code isn’t right. Check the latest email and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  weight_implausible: 'That weight seems unlikely for this pet. Check the number and the unit.',
} as const satisfies Record<ApiErrorCode, string>;
