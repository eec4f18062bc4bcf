import type {
  AccessTokenResponse,
  FamilyInvitation,
  FamilySeatList,
} from '../../services/planApi';
import type {Runtime} from '../runtime';
import {
  ensureInstallId,
  requestAccessToken,
  sendWithAccessToken,
} from './accessTokens';
import {refreshAdvisorQuota} from './advisorActions';

function saveSeat(
  {store}: Runtime,
  {entitlementExpiresAt}: AccessTokenResponse,
): void {
  if (entitlementExpiresAt === undefined) {
    throw new Error('The family token has no entitlementExpiresAt');
  }
  store.update(({plan}) => {
    plan.familySeat = {state: 'joined', expiresAt: entitlementExpiresAt};
  });
}

function hasSeat({store}: Runtime): boolean {
  return store.getData().plan.familySeat?.state === 'joined';
}

/** Learns of the owner's renewal, or of a revocation. */
export async function refreshFamilySeat(runtime: Runtime): Promise<void> {
  if (!hasSeat(runtime)) {
    return;
  }
  const token = await requestAccessToken(runtime, 'family');
  // The user may have left the family during the request.
  if (hasSeat(runtime)) {
    saveSeat(runtime, token);
  }
}

export async function joinFamily(
  runtime: Runtime,
  invitationCode: string,
): Promise<void> {
  const installId = await ensureInstallId(runtime);
  saveSeat(
    runtime,
    await runtime.services.planApi.redeemInvitation(installId, invitationCode),
  );
  await Promise.allSettled([refreshAdvisorQuota(runtime)]);
}

export async function leaveFamily(runtime: Runtime): Promise<void> {
  await runtime.services.planApi.leaveFamily(await ensureInstallId(runtime));
  runtime.store.update(({plan}) => {
    delete plan.familySeat;
  });
}

export function listFamilySeats(runtime: Runtime): Promise<FamilySeatList> {
  return sendWithAccessToken(runtime, 'purchase', accessToken =>
    runtime.services.planApi.listSeats(accessToken),
  );
}

export function createFamilyInvitation(
  runtime: Runtime,
): Promise<FamilyInvitation> {
  return sendWithAccessToken(runtime, 'purchase', accessToken =>
    runtime.services.planApi.createInvitation(accessToken),
  );
}

export function revokeFamilySeat(
  runtime: Runtime,
  seatIndex: number,
): Promise<void> {
  return sendWithAccessToken(runtime, 'purchase', accessToken =>
    runtime.services.planApi.revokeSeat(accessToken, seatIndex),
  );
}
