export type ProductId = 'proMonthly' | 'proAnnual';

export interface Product {
  productId: ProductId;
  /** In the currency's major unit. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface Entitlement {
  productId: ProductId;
  purchaseToken: string;
}

/** The phone's subscription store. Every call rejects when the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Null when the user cancels. */
  purchase(productId: ProductId): Promise<Entitlement | null>;
  /** Asks the store for an earlier purchase. Null when there is none. */
  restore(): Promise<Entitlement | null>;
  /** The entitlement that the store already knows on this phone. */
  currentEntitlement(): Promise<Entitlement | null>;
}
