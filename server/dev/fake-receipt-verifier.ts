import {
  ReceiptVerifier,
  type VerifiedPurchase,
} from '../src/access-tokens/receipt-verifier.js';

export class FakeReceiptVerifier extends ReceiptVerifier {
  async verifyReceipt(): Promise<VerifiedPurchase | null> {
    return null;
  }
}
