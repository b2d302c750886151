import * as z from 'zod/mini';

import { parseWeightKg } from '@/domain/weight';
import { i18n } from '@/i18n';

/** The server judges whether a weight is plausible for the species. */
export const weightFormSchema = z.object({
  weight: z.string().check(
    z.trim(),
    z.refine((text) => parseWeightKg(text, 'kg') !== null, i18n.t('timeline:weight.invalid')),
  ),
  unit: z.enum(['kg', 'lb']),
  measuredOn: z.date(),
});

export type WeightFormValues = z.infer<typeof weightFormSchema>;

/** The route parameters that describe an entry to edit. */
export const weightEntryParamsSchema = z.object({
  id: z.guid(),
  kg: z.coerce.number().check(z.positive()),
  measuredOn: z.iso.date(),
});
