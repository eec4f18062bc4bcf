import {string} from 'yup';
import type {Plan} from './planRecords';
import {getPurchasedTier} from './resolveEntitlement';

const INVITATION_CODE_LENGTH = 16;

/** `lapsed`: the owner's plan has ended, and the seat works again if it is renewed. */
export type FamilyRole = 'owner' | 'member' | 'lapsed' | 'revoked' | 'none';

export function getFamilyRole(plan: Plan, now: Date): FamilyRole {
  const {familySeat} = plan;
  if (getPurchasedTier(plan, now) === 'family') {
    return 'owner';
  }
  if (!familySeat) {
    return 'none';
  }
  if (familySeat.state === 'revoked') {
    return 'revoked';
  }
  return familySeat.expiresAt > now.toISOString() ? 'member' : 'lapsed';
}

/** Accepts any case and spacing, and yields the code's characters alone. */
export const invitationCodeSchema = string()
  .transform((text: string) => text.toUpperCase().replace(/[^A-Z0-9]/g, ''))
  .defined()
  .length(
    INVITATION_CODE_LENGTH,
    `Enter all ${INVITATION_CODE_LENGTH} letters and numbers of the code.`,
  );
