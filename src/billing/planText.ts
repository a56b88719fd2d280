/** The Paywall's wording of plans. Prices are the App Store's own text. */
import type { Plan } from "../services/services";

export const BILLING_PERIODS = { monthly: "month", yearly: "year" } as const;

function formatTrial({ unit, unitCount }: NonNullable<Plan["trial"]>): string {
  return `${unitCount}-${unit} free trial`;
}

export function formatPlanTerms({ id, displayPrice, trial }: Plan): string {
  const price = `${displayPrice} per ${BILLING_PERIODS[id]}`;
  return trial ? `${formatTrial(trial)}, then ${price}.` : `${price}. Cancel anytime.`;
}
