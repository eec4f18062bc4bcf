export interface VerifiedPurchase {
  /** The same for every renewal and tier change of one subscription. */
  purchaseId: string;
  tier: 'patch' | 'premium' | 'family';
  expiresAt: Date;
}

/**
 * Confirms a store receipt. The provider is null when none is handed in, so inject it as
 * `@Inject(ReceiptVerifier) receiptVerifier: ReceiptVerifier | null`.
 */
export abstract class ReceiptVerifier {
  /**
   * Resolves to the purchase's current state, or to null for an invalid receipt.
   * Rejects when the store cannot be reached.
   */
  abstract verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
