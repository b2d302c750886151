import type { NutritionScanResponse, ScannedIngredient } from '@/network/generated';

/** Splits a scan's ingredients into the sections of its screen, keeping the server's order. */
export function groupIngredients(ingredients: ScannedIngredient[]) {
  // A supplement with a warning stays in the expanded list.
  const isCollapsed = ({ isSupplement, rating }: ScannedIngredient) =>
    isSupplement && rating === 'good';
  return {
    conflicts: ingredients.filter((item) => item.hasAllergyConflict),
    others: ingredients.filter((item) => !item.hasAllergyConflict && !isCollapsed(item)),
    supplements: ingredients.filter(isCollapsed),
  };
}

/** Separates the citations of the allergy conflicts from the rest. */
export function groupCitations({ ingredients, citations }: NutritionScanResponse) {
  const conflictIndexes = ingredients
    .filter((item) => item.hasAllergyConflict)
    .flatMap((item) => item.citationIndexes);
  return {
    conflictCitations: citations.filter(({ index }) => conflictIndexes.includes(index)),
    otherCitations: citations.filter(({ index }) => !conflictIndexes.includes(index)),
  };
}
