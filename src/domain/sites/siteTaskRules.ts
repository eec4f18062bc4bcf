import type {AreaRules} from '../tasks/areaRules';

// HANDOVER
export const SITE_TASK_RULES: AreaRules = {getContent: () => undefined};
