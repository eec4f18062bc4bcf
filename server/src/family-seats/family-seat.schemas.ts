import {z} from 'zod';
import {installIdSchema} from '../access-tokens/access-token.schemas.js';

/** The owner is the fifth person and has no seat index. */
export const MEMBER_SEAT_COUNT = 4;

const seatIndexSchema = z.int().min(1).max(MEMBER_SEAT_COUNT);

export const seatIndexParameterSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MEMBER_SEAT_COUNT);

const familySeatSchema = z
  .object({
    seatIndex: seatIndexSchema,
    state: z.enum(['invited', 'joined']),
  })
  .meta({id: 'FamilySeat'});

export const familySeatListSchema = z
  .object({
    seats: z
      .array(familySeatSchema)
      .describe(
        "Invited and joined seats, by index. Free seats and the owner's are omitted.",
      ),
    memberSeatCount: z.int().describe('How many people the owner can invite.'),
  })
  .meta({id: 'FamilySeatList'});

export const familyInvitationSchema = z
  .object({
    seatIndex: seatIndexSchema,
    invitationCode: z
      .string()
      .describe(
        'Four groups of four characters, such as 7G2K-0QWD-M4XE-91TB. The server keeps only a hash, so it cannot return the code again.',
      ),
  })
  .meta({id: 'FamilyInvitation'});

export const redeemInvitationRequestSchema = z
  .strictObject({
    installId: installIdSchema,
    invitationCode: z
      .string()
      .min(1)
      .max(100)
      .describe('In any case and spacing.'),
  })
  .meta({id: 'RedeemInvitationRequest'});

export const leaveFamilyRequestSchema = z
  .strictObject({installId: installIdSchema})
  .meta({id: 'LeaveFamilyRequest'});

export type FamilySeatList = z.infer<typeof familySeatListSchema>;
export type FamilyInvitation = z.infer<typeof familyInvitationSchema>;
export type RedeemInvitationRequest = z.infer<
  typeof redeemInvitationRequestSchema
>;
export type LeaveFamilyRequest = z.infer<typeof leaveFamilyRequestSchema>;
