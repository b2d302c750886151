import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/config/limits';
import { i18n } from '@/i18n';

const PHONE_PATTERN = /^(?=(?:\D*\d){3})\+?[\d ()./-]{3,30}$/;

const nameSchema = z
  .string()
  .check(
    z.trim(),
    z.maxLength(MAX_NAME_LENGTH, i18n.t('pets:form.tooLong', { maximum: MAX_NAME_LENGTH })),
  );

/** A number copied from Contacts or a web page has direction marks and typographic separators. */
function normalizePhone(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\((\+\d+)\)/, '$1');
}

export const profileSchema = z.object({
  displayName: nameSchema.check(z.minLength(1, i18n.t('settings:profile.nameRequired'))),
});

const emptyToNull = z.transform((text: string) => text || null);

export const vetSchema = z.object({
  vetName: z.pipe(nameSchema, emptyToNull),
  vetPhone: z.pipe(
    z.string().check(
      z.overwrite(normalizePhone),
      z.refine((text) => !text || PHONE_PATTERN.test(text), i18n.t('settings:vet.badPhone')),
    ),
    emptyToNull,
  ),
});
