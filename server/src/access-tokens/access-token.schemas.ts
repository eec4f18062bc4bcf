import {z} from 'zod';

const tierSchema = z
  .enum(['free', 'patch', 'premium', 'family'])
  .describe('`patch` is displayed as Plus. A trial has the tier `premium`.')
  .meta({id: 'Tier'});

export const installIdSchema = z
  .string()
  .min(16)
  .max(128)
  .describe(
    'A random, secret id that the phone generates once, such as a UUID.',
  );

const grantTypeSchema = z
  .enum(['free', 'trial', 'purchase', 'family'])
  .describe(
    '`trial` starts the trial on first use. `purchase` needs `receipt`, and is what the owner of a Family plan uses. `family` is for a device that redeemed an invitation.',
  )
  .meta({id: 'GrantType'});

export const accessTokenRequestSchema = z
  .strictObject({
    installId: installIdSchema,
    grantType: grantTypeSchema,
    receipt: z
      .string()
      .min(1)
      .max(100_000)
      .optional()
      .describe('Required for `purchase`, otherwise ignored.'),
  })
  .meta({id: 'AccessTokenRequest'});

export const accessTokenResponseSchema = z
  .object({
    accessToken: z.string(),
    tier: tierSchema,
    expiresAt: z.iso
      .datetime()
      .describe(
        'When this token expires and must be renewed. Not the end of the plan.',
      ),
    entitlementExpiresAt: z.iso
      .datetime()
      .optional()
      .describe(
        'When the trial, purchase or family seat ends. Absent for `free`.',
      ),
    trialEndsAt: z.iso
      .datetime()
      .optional()
      .describe('Present only for `trial`.'),
  })
  .meta({id: 'AccessTokenResponse'});

export const accessTokenRefusalSchema = z
  .object({
    code: z.enum([
      'trial_ended',
      'purchases_unavailable',
      'receipt_invalid',
      'purchase_expired',
      'seat_not_found',
      'family_plan_ended',
    ]),
    message: z.string(),
    endedAt: z.iso
      .datetime()
      .optional()
      .describe(
        'Present for `trial_ended`, `purchase_expired` and `family_plan_ended`.',
      ),
  })
  .meta({id: 'AccessTokenRefusal'});

export type Tier = z.infer<typeof tierSchema>;
export type GrantType = z.infer<typeof grantTypeSchema>;
export type AccessTokenRequest = z.infer<typeof accessTokenRequestSchema>;
export type AccessTokenResponse = z.infer<typeof accessTokenResponseSchema>;
export type AccessTokenRefusal = z.infer<typeof accessTokenRefusalSchema>;
