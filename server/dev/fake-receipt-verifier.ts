import {z} from 'zod';
import {
  ReceiptVerifier,
  type VerifiedPurchase,
} from '../src/access-tokens/receipt-verifier.js';

const receiptFieldsSchema = z.tuple([
  z.literal('dev'),
  z.enum(['patch', 'premium', 'family']),
  z.string().min(1),
  z.string().regex(/^\d{1,15}$/),
]);

/** Accepts `dev:<tier>:<purchaseId>:<expiry in epoch milliseconds>`. */
export class FakeReceiptVerifier extends ReceiptVerifier {
  async verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const fields = receiptFieldsSchema.safeParse(receipt.split(':'));
    if (!fields.success) {
      return null;
    }
    const [, tier, purchaseId, expiryMs] = fields.data;
    return {tier, purchaseId, expiresAt: new Date(Number(expiryMs))};
  }
}
