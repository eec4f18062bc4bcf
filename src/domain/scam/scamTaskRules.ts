import type {AreaRules} from '../tasks/areaRules';

// HANDOVER
export const SCAM_TASK_RULES: AreaRules = {getContent: () => undefined};
