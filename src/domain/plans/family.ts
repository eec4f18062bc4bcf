import {string} from 'yup';
import type {Plan} from './planRecords';
import {getPurchasedTier} from './resolveEntitlement';

const INVITATION_CODE_LENGTH = 16;
const FORMATTED_CODE_PATTERN = /\b(?:\w{4}-){3}\w{4}\b/;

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

/** `text` is a code in any case and spacing, or the whole invitation message. */
function normalizeInvitationCode(text: string): string {
  const code = FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text;
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export const invitationCodeSchema = string()
  .transform(normalizeInvitationCode)
  .defined()
  .length(
    INVITATION_CODE_LENGTH,
    `Enter all ${INVITATION_CODE_LENGTH} letters and numbers of the code.`,
  );
