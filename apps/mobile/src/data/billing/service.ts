export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** As the store writes it, with its currency. */
  price: string;
  trialEligible: boolean;
}

/** What the store says of this user's subscription. */
export interface StoreEntitlement {
  active: boolean;
  plan: PlanId | null;
  inTrial: boolean;
  expiresAt: string | null;
}

export type PurchaseResult = { outcome: 'purchased'; entitlement: StoreEntitlement } | { outcome: 'cancelled' };

/** The app store's billing. A call rejects where the store cannot be reached: it never answers "not active" for that. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's page for the subscription. */
  manage(): Promise<void>;
}

const unavailable = () => Promise.reject(new Error('This build has no store'));

/** What a build gets unless it chooses an implementation, so that no purchase is ever simulated by accident. */
export const noStore: BillingService = {
  getPlans: unavailable,
  purchase: unavailable,
  restore: unavailable,
  getEntitlement: unavailable,
  manage: unavailable,
};
