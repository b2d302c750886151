import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { WeightResponse } from '@/network/generated';

import { parseDate } from './dates';

const CHART_MONTH_COUNT = 12;
const COMPARISON_MONTH_COUNT = 3;

/** Keeps the weights from the `monthCount` months before the latest, and always the previous one. */
function selectRecentWeights(weights: WeightResponse[], monthCount: number): WeightResponse[] {
  // A later weight on the same day replaces the earlier one.
  const dailyWeights = weights.filter(
    (weight, index) => weight.measuredOn !== weights[index - 1]?.measuredOn,
  );
  const [latest] = dailyWeights;
  if (!latest) return [];
  return dailyWeights.filter(
    ({ measuredOn }, index) =>
      index <= 1 ||
      differenceInCalendarMonths(parseDate(latest.measuredOn), parseDate(measuredOn)) <= monthCount,
  );
}

/** Returns the weights to chart, oldest first. `weights` is newest first. */
export function selectChartWeights(weights: WeightResponse[]): WeightResponse[] {
  return selectRecentWeights(weights, CHART_MONTH_COUNT).reverse();
}

/** Returns the earlier weight that the latest is compared with. `weights` is newest first. */
export function findComparisonWeight(weights: WeightResponse[]): WeightResponse | undefined {
  return selectRecentWeights(weights, COMPARISON_MONTH_COUNT).slice(1).at(-1);
}
