import type {AreaRules} from '../tasks/areaRules';

// HANDOVER
export const BROKER_TASK_RULES: AreaRules = {getContent: () => undefined};
