import type {AreaRules} from '../tasks/areaRules';

// HANDOVER
export const FREEZE_TASK_RULES: AreaRules = {getContent: () => undefined};
