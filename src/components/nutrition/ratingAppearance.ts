import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/design/colors';
import type { FoodVerdict, IngredientRating } from '@/network/generated';

export const RATINGS = ['avoid', 'caution', 'good'] as const;

export const RATING_APPEARANCE = {
  avoid: { tone: 'danger', icon: 'close-circle' },
  caution: { tone: 'warning', icon: 'alert-circle' },
  good: { tone: 'success', icon: 'checkmark-circle' },
} as const satisfies Record<IngredientRating, { tone: Tone; icon: IconName }>;

export const VERDICT_APPEARANCE = {
  toxic: RATING_APPEARANCE.avoid,
  unsuitable: RATING_APPEARANCE.avoid,
  caution: RATING_APPEARANCE.caution,
  suitable: RATING_APPEARANCE.good,
} as const satisfies Record<FoodVerdict, unknown>;
