import * as z from 'zod/mini';

import { i18n } from '@/i18n';

export const emailSchema = z.object({
  email: z.pipe(
    z.string().check(z.trim(), z.toLowerCase()),
    z.email({ pattern: z.regexes.unicodeEmail, error: i18n.t('auth:email.invalid') }),
  ),
});
