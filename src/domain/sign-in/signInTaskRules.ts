import type {AreaRules} from '../tasks/areaRules';

// HANDOVER
export const SIGN_IN_TASK_RULES: AreaRules = {getContent: () => undefined};
