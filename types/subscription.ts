import { z } from 'zod';

import { timestampSchema } from './primitives';

export const PLAN_IDS = ['monthly', 'yearly'] as const;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(PLAN_IDS).optional(),
  /** For display only: a subscription in its grace period is active past this time. */
  expiresAt: timestampSchema.optional(),
});

export type PlanId = (typeof PLAN_IDS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** A stage of an introductory offer, in which `price` is charged `cycleCount` times. */
export interface OfferPhase {
  /** The localised price for one `period`; absent for a free trial. */
  price?: string;
  period: BillingPeriod;
  cycleCount: number;
}

export interface Product {
  planId: PlanId;
  /** The localised regular price for one month or one year. */
  price: string;
  /** Empty when there is no offer or the seller is not eligible for it. */
  offerPhases: OfferPhase[];
}
