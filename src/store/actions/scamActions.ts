import {v4 as createUuid} from 'uuid';
import {canCheckScam} from '../../domain/plans/quotas';
import {addScamCheck} from '../../domain/scam/scamChecks';
import {prepareScamInput} from '../../domain/scam/scamInput';
import type {ScamInputType} from '../../domain/scam/scamRecords';
import type {Runtime} from '../runtime';

type ScamCheckOutcome =
  | {
      status: 'checked';
      checkId: string;
      maskedText: string;
      isConclusive: boolean;
    }
  | {status: 'invalid'; message: string}
  | {status: 'quotaExhausted' | 'discarded'};

/** Rejects when the request fails, in which case nothing is stored or counted. */
export async function checkScam(
  {services, store}: Runtime,
  inputType: ScamInputType,
  source: string,
): Promise<ScamCheckOutcome> {
  if (!canCheckScam(store.getData(), services.clock.getNow())) {
    return {status: 'quotaExhausted'};
  }
  const wasErased = store.createErasureCheck();
  const input = await prepareScamInput(inputType, source);
  if (input.status === 'invalid') {
    return input;
  }
  const {maskedText} = input;
  const analysis = await services.scamChecker.analyze(maskedText);
  if (wasErased()) {
    return {status: 'discarded'};
  }
  const checkId = createUuid();
  store.update((draft, now) =>
    addScamCheck(draft, {...input, id: checkId}, analysis, now),
  );
  return {
    status: 'checked',
    checkId,
    maskedText,
    isConclusive: analysis.isConclusive,
  };
}
