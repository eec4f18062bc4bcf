import type {GrantType, Tier} from './access-token.schemas.js';

/** What an access token asserts. */
export interface AccessClaims {
  /** The keyed hash that usage is counted against. */
  subject: string;
  tier: Tier;
  grantType: GrantType;
  /** For `family`: identifies the device, so that revoking its seat revokes the token. */
  memberHash?: string;
}

export interface Grant {
  claims: AccessClaims;
  /** Absent for `free`, which never ends. */
  endsAt?: Date;
}
