import type {AreaRules} from '../tasks/areaRules';

// HANDOVER
export const FINDING_TASK_RULES: AreaRules = {getContent: () => undefined};
