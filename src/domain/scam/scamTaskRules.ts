import {
  createRecoveryPlan,
  INCIDENT_IDS,
  type IncidentId,
} from '../../content/scam/incidents';
import type {AppData} from '../appData';
import type {AreaRules} from '../tasks/areaRules';
import {
  findTask,
  removeTask,
  type TaskContent,
  type TaskRef,
} from '../tasks/taskRecord';
import {getOutcomeGuide} from './scamOutcome';
import type {ScamCheck} from './scamRecords';

const NEXT_STEPS_MINUTES = 5;

/** With incidents, the task is a recovery plan. Without, it is the check's next steps. */
type ScamRef = {checkId?: string; incidentIds?: readonly IncidentId[]};

export function getScamTaskRef({
  checkId = '',
  incidentIds = [],
}: ScamRef): TaskRef {
  const orderedIds = INCIDENT_IDS.filter(id => incidentIds.includes(id));
  return {area: 'scam', refId: [checkId, ...orderedIds].join(':')};
}

export function parseScamRefId(refId: string): Required<ScamRef> {
  const [checkId = '', ...names] = refId.split(':');
  return {checkId, incidentIds: INCIDENT_IDS.filter(id => names.includes(id))};
}

/** A finished plan without a check belongs to an earlier scam, so the same answers start it afresh. */
export function discardFinishedRecovery(draft: AppData, ref: TaskRef): void {
  if (
    parseScamRefId(ref.refId).checkId === '' &&
    findTask(draft, ref)?.state === 'done'
  ) {
    removeTask(draft, ref);
  }
}

function createNextSteps(check: ScamCheck): TaskContent {
  const {name, whatToDo, nextSteps, reportSteps} = getOutcomeGuide(check);
  const isScam = check.verdict === 'scam';
  return {
    title: isScam
      ? 'Stop and report this scam'
      : 'Handle this suspicious message',
    subject: isScam ? name : undefined,
    summary: `${whatToDo} Reporting it helps protect other people.`,
    minutes: NEXT_STEPS_MINUTES,
    priority: 'routine',
    steps: [...nextSteps, ...reportSteps],
  };
}

export const SCAM_TASK_RULES: AreaRules = {
  getContent(data, refId) {
    const {checkId, incidentIds} = parseScamRefId(refId);
    if (incidentIds.length > 0) {
      return {...createRecoveryPlan(incidentIds), priority: 'urgent'};
    }
    const check = data.scamChecks[checkId];
    return check && createNextSteps(check);
  },
};
