import type { Entitlement, PlanId, Product } from '../../types/subscription';

export type PurchaseResult =
  | { status: 'completed'; entitlement: Entitlement }
  /** The store awaits an approval or a payment, and reports it to the change listeners. */
  | { status: 'pending' }
  /** The seller backed out of the store's sheet. */
  | { status: 'cancelled' };

export type RestoreResult = Exclude<PurchaseResult, { status: 'pending' }>;

/** The app store's subscriptions. Each promise rejects when the store is unreachable or refuses. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  manageSubscriptionUrl: string;
  getProducts(): Promise<Product[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports renewals, refunds and approved pending purchases. Returns a function that unsubscribes. */
  addChangeListener(listener: () => void): () => void;
}
