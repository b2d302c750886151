import { toCalendarDate } from '@/domain/dates';
import { i18n } from '@/i18n';
import { apiClient, getRequestHeaders } from '@/network/apiClient';
import { ApiError, type ApiErrorCode } from '@/network/ApiError';
import type { PetResponse } from '@/network/generated';
import { DownloadError, type FileSharing, type SharedDownload } from '@/platform/fileSharing';

export type ShareOptions = Pick<SharedDownload, 'onProgress' | 'signal'>;

// A download has no response body to read a code from.
const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode | undefined> = {
  401: 'unauthenticated',
  402: 'outside_history_window',
  404: 'not_found',
  429: 'rate_limited',
};
// A file name holds at most 255 bytes, and a letter takes up to 4.
const MAX_FILE_NAME_LETTER_COUNT = 40;

async function shareFile(fileSharing: FileSharing, download: Omit<SharedDownload, 'headers'>) {
  try {
    await fileSharing.shareDownload({ ...download, headers: getRequestHeaders() });
  } catch (error) {
    if (download.signal.aborted) return;
    if (!(error instanceof DownloadError)) throw error;
    const { status, message } = error;
    const code = status === null ? 'network_unreachable' : ERROR_CODES_BY_STATUS[status];
    throw new ApiError(code ?? 'service_unavailable', status, message);
  }
}

export function shareAccountExport(fileSharing: FileSharing, options: ShareOptions) {
  return shareFile(fileSharing, {
    url: apiClient.getUri({ url: '/account/export' }),
    fileName: `pawlantern-${toCalendarDate(new Date())}.zip`,
    mimeType: 'application/zip',
    ...options,
  });
}

/** `messageId` is the triage result that the summary presents as the current complaint. */
export function shareVetSummary(
  fileSharing: FileSharing,
  { pet, messageId }: { pet: PetResponse; messageId?: string },
  options: ShareOptions,
) {
  const letters = [...pet.name.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')];
  const name = letters.slice(0, MAX_FILE_NAME_LETTER_COUNT).join('').trim();
  const title = i18n.t('petProfile:summary.fileName', { name, date: toCalendarDate(new Date()) });
  return shareFile(fileSharing, {
    url: apiClient.getUri({ url: `/pets/${pet.id}/vet-summary`, params: { messageId } }),
    fileName: `${title.trim()}.pdf`,
    mimeType: 'application/pdf',
    ...options,
  });
}
