import {v4 as createUuid} from 'uuid';
import {applyGrantRefusal} from '../../domain/plans/grantRefusals';
import type {GrantType} from '../../domain/plans/planRecords';
import type {AccessTokenResponse} from '../../services/planApi';
import {getRequestFailure} from '../../services/requestFailure';
import type {Runtime} from '../runtime';

type CachedToken = AccessTokenResponse & {
  grantType: GrantType;
  receipt?: string;
};

const STALE_TOKEN_CODES = [
  'token_missing',
  'token_invalid',
  'token_expired',
  'token_revoked',
];

/** Tokens last minutes, so the latest one is kept in memory and never stored. */
const cachedTokens = new WeakMap<Runtime, CachedToken>();

/** Creates the id on first use, and stores it before the server ties a trial or a seat to it. */
export async function ensureInstallId({store}: Runtime): Promise<string> {
  const storedId = store.getData().plan.installId;
  if (storedId !== undefined) {
    return storedId;
  }
  const installId = createUuid();
  store.update(({plan}) => {
    plan.installId = installId;
  });
  await store.flush();
  return installId;
}

function getReceipt(
  {store}: Runtime,
  grantType: GrantType,
): string | undefined {
  return grantType === 'purchase'
    ? store.getData().plan.billing.receipt
    : undefined;
}

/** When the server refuses because the trial or the seat has ended, records that and rejects. */
export async function requestAccessToken(
  runtime: Runtime,
  grantType: GrantType,
): Promise<AccessTokenResponse> {
  const installId = await ensureInstallId(runtime);
  const receipt = getReceipt(runtime, grantType);
  try {
    const token = await runtime.services.planApi.createAccessToken({
      installId,
      grantType,
      receipt,
    });
    cachedTokens.set(runtime, {...token, grantType, receipt});
    return token;
  } catch (error) {
    const {code} = getRequestFailure(error);
    runtime.store.update((draft, now) => applyGrantRefusal(draft, code, now));
    throw error;
  }
}

function getCachedToken(
  runtime: Runtime,
  grantType: GrantType,
): CachedToken | undefined {
  const token = cachedTokens.get(runtime);
  const isUsable =
    token?.grantType === grantType &&
    token.receipt === getReceipt(runtime, grantType) &&
    token.expiresAt > runtime.services.clock.getNow().toISOString();
  return isUsable ? token : undefined;
}

/** Calls `send` with a token for `grantType`, and once more with a new token if the server rejects the first. */
export async function sendWithAccessToken<Reply>(
  runtime: Runtime,
  grantType: GrantType,
  send: (accessToken: string) => Promise<Reply>,
): Promise<Reply> {
  const token =
    getCachedToken(runtime, grantType) ??
    (await requestAccessToken(runtime, grantType));
  try {
    return await send(token.accessToken);
  } catch (error) {
    if (!STALE_TOKEN_CODES.includes(getRequestFailure(error).code ?? '')) {
      throw error;
    }
    const renewedToken = await requestAccessToken(runtime, grantType);
    return send(renewedToken.accessToken);
  }
}
