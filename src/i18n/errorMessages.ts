import { ApiError } from '@/network/ApiError';

import { errors } from './en/errors';
import { i18n } from './index';

/** Returns what to tell the owner about `error`. A newer server may send an unknown code. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError && error.code in errors ? error.code : 'internal_error';
  return i18n.t(code, { ns: 'errors' });
}
