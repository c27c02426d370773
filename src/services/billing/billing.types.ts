export type Tier = 'free' | 'plus' | 'premium';
export type ProductId = 'plus_annual' | 'premium_annual';

export interface Product {
  id: ProductId;
  /** A year's price, as the store writes it. */
  price: string;
  /** The free months on offer to this store account; 0 when there is no trial or it has been used. */
  trialMonths: number;
}

/** What the store last said about this account. Instants are ISO strings. */
export interface Entitlement {
  tier: Tier;
  /** When the paid period ends. On the free tier, when the last one ended, if there was one. */
  expiresAt: string | null;
  inTrial: boolean;
  lastVerified: string;
}

export type Purchase =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' | 'refused' };

/** An app store. Each call rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Purchase>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
