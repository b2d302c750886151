import { getErrorMessage } from '@/i18n/errorMessages';

import { Notice } from './Notice';

/** Shows a failed request in the owner's words, or nothing when `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  return error && <Notice tone="danger">{getErrorMessage(error)}</Notice>;
}
