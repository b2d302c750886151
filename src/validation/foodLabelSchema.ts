import * as z from 'zod/mini';

import { MAX_LABEL_LENGTH } from '@/config/limits';
import { i18n } from '@/i18n';

export const foodLabelSchema = z.object({
  ingredientsText: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, i18n.t('nutrition:form.ingredientsRequired')),
      z.maxLength(
        MAX_LABEL_LENGTH,
        i18n.t('nutrition:form.ingredientsTooLong', { limit: MAX_LABEL_LENGTH }),
      ),
    ),
  productName: z.string().check(z.trim()),
});
