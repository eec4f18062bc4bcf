export interface VerifiedPurchase {
  purchaseId: string;
  tier: 'patch' | 'premium' | 'family';
  expiresAt: Date;
}

/**
 * Confirms a store receipt. The provider is null when none is handed in, so inject it as
 * `@Inject(ReceiptVerifier) receiptVerifier: ReceiptVerifier | null`.
 */
export abstract class ReceiptVerifier {
  /** Resolves to null for an invalid receipt. */
  abstract verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
