import type {AxiosInstance} from 'axios';
import * as v from 'valibot';
import type {components} from '../../core/api.generated';
import {countSchema, timestampSchema} from '../../core/records';
import {TIERS} from '../domain/plans/planRecords';

export type AccessTokenRequest = components['schemas']['AccessTokenRequest'];
export type AccessTokenResponse = components['schemas']['AccessTokenResponse'];
export type FamilySeat = components['schemas']['FamilySeat'];
export type FamilySeatList = components['schemas']['FamilySeatList'];
export type FamilyInvitation = components['schemas']['FamilyInvitation'];

export interface PlanApi {
  createAccessToken(request: AccessTokenRequest): Promise<AccessTokenResponse>;
  listSeats(accessToken: string): Promise<FamilySeatList>;
  createInvitation(accessToken: string): Promise<FamilyInvitation>;
  revokeSeat(accessToken: string, seatIndex: number): Promise<void>;
  redeemInvitation(
    installId: string,
    invitationCode: string,
  ): Promise<AccessTokenResponse>;
  leaveFamily(installId: string): Promise<void>;
}

const accessTokenSchema: v.GenericSchema<AccessTokenResponse> = v.object({
  accessToken: v.pipe(v.string(), v.nonEmpty()),
  tier: v.picklist(TIERS),
  expiresAt: timestampSchema,
  entitlementExpiresAt: v.optional(timestampSchema),
  trialEndsAt: v.optional(timestampSchema),
});

const seatListSchema: v.GenericSchema<FamilySeatList> = v.object({
  seats: v.array(
    v.object({
      seatIndex: countSchema,
      state: v.picklist(['invited', 'joined']),
    }),
  ),
  memberSeatCount: countSchema,
});

const invitationSchema: v.GenericSchema<FamilyInvitation> = v.object({
  seatIndex: countSchema,
  invitationCode: v.pipe(v.string(), v.nonEmpty()),
});

export function createBearerHeader(accessToken: string): {
  Authorization: string;
} {
  return {Authorization: `Bearer ${accessToken}`};
}

export function createPlanApi(client: AxiosInstance): PlanApi {
  return {
    async createAccessToken(request) {
      const {data} = await client.post<unknown>('/access-tokens', request);
      return v.parse(accessTokenSchema, data);
    },
    async listSeats(accessToken) {
      const {data} = await client.get<unknown>('/family-seats', {
        headers: createBearerHeader(accessToken),
      });
      return v.parse(seatListSchema, data);
    },
    async createInvitation(accessToken) {
      // The empty object gives the request a JSON content type on every platform.
      const {data} = await client.post<unknown>(
        '/family-seats',
        {},
        {headers: createBearerHeader(accessToken)},
      );
      return v.parse(invitationSchema, data);
    },
    async revokeSeat(accessToken, seatIndex) {
      await client.delete(`/family-seats/${seatIndex}`, {
        headers: createBearerHeader(accessToken),
      });
    },
    async redeemInvitation(installId, invitationCode) {
      const {data} = await client.post<unknown>('/family-seats/redeem', {
        installId,
        invitationCode,
      });
      return v.parse(accessTokenSchema, data);
    },
    async leaveFamily(installId) {
      await client.post('/family-seats/leave', {installId});
    },
  };
}
