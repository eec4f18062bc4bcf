import {createBreachFix} from '../breachFix';
import type {AreaRules} from '../tasks/areaRules';
import {createBreachRefId, parseBreachRefId} from '../tasks/breachRefId';
import type {TaskRef} from '../tasks/taskRecord';

export function getEmailTaskRef(email: string, breachId: string): TaskRef {
  return {area: 'email', refId: createBreachRefId({breachId, ownerId: email})};
}

export const EMAIL_TASK_RULES: AreaRules = {
  getContent(data, refId) {
    const {breachId, ownerId} = parseBreachRefId(refId);
    const breach = data.breaches[breachId];
    return breach && {...createBreachFix(breach), subject: ownerId};
  },
};
