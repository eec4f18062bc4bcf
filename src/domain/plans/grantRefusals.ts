import type {AppData} from '../appData';

function getEarlierTimestamp(timestamp: string | undefined, now: Date): string {
  const nowTimestamp = now.toISOString();
  return timestamp !== undefined && timestamp < nowTimestamp
    ? timestamp
    : nowTimestamp;
}

/** Ends the trial or the seat when the server's error `code` says that it has ended. Any other code changes nothing. */
export function applyGrantRefusal(
  {plan}: AppData,
  code: string | undefined,
  now: Date,
): void {
  if (code === 'trial_ended') {
    plan.trialEndsAt = getEarlierTimestamp(plan.trialEndsAt, now);
  }
  if (plan.familySeat?.state !== 'joined') {
    return;
  }
  if (code === 'family_plan_ended') {
    plan.familySeat.expiresAt = getEarlierTimestamp(
      plan.familySeat.expiresAt,
      now,
    );
  } else if (code === 'seat_not_found') {
    // The server also deletes the seats of a plan that ended, which is not a revocation.
    const hasPlanEnded = plan.familySeat.expiresAt <= now.toISOString();
    plan.familySeat = hasPlanEnded ? undefined : {state: 'revoked'};
  }
}
