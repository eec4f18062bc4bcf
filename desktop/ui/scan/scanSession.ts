import {create} from 'zustand';
import type {CompanionStatus, ScanRequest} from '../../launcherApi';
import type {Rejection, ScanProgress, ScanReport} from '../../scanner/types';
import {refreshCompanionState} from '../launcher/queries';
import {saveScan} from '../launcher/requests';
import type {ExportSource} from './exportSources';
import type {
  WorkerMessage,
  WorkerRequest,
  WorkerResult,
} from './workerMessages';

export type ScanView =
  | {name: 'overview' | 'welcome' | 'failed' | 'noLogins'}
  | {name: 'scanning'; progress: ScanProgress | null}
  | {name: 'rejected'; rejections: Rejection[]};

/** Lives only as long as the window, because a report holds usernames. */
type ScanSession = {
  view: ScanView;
  /** The last report that the launcher has saved. */
  report: ScanReport | null;
  /** True while the Worker that produced `report` can check the unchecked passwords again. */
  canRetry: boolean;
  /** Scanned files that are still on disk. */
  undeletedExports: ExportSource[];
};

export const useScanSession = create<ScanSession>(() => ({
  view: {name: 'overview'},
  report: null,
  canRetry: false,
  undeletedExports: [],
}));

let worker: Worker | null = null;

export function showView(view: ScanView): void {
  useScanSession.setState({view});
}

/** Frees the password hashes that the Worker holds. */
function stopWorker(): void {
  worker?.terminate();
  worker = null;
  useScanSession.setState({canRetry: false});
}

/** Never settles if `target` is terminated first. */
function sendRequest(
  target: Worker,
  request: WorkerRequest,
): Promise<WorkerResult> {
  showView({name: 'scanning', progress: null});
  return new Promise(resolve => {
    target.onerror = () => resolve({type: 'failed'});
    target.onmessage = ({data}: MessageEvent<WorkerMessage>) => {
      if (data.type === 'progress') {
        showView({name: 'scanning', progress: data.progress});
      } else {
        resolve(data);
      }
    };
    target.postMessage(request);
  });
}

function toScanRequest(report: ScanReport): ScanRequest {
  return {
    loginCount: report.loginCount,
    uncheckedCount: report.uncheckedCount,
    findings: report.findings,
    accounts: report.accounts.map(
      ({id, findingIds, isChecked, changePasswordUrl}) => ({
        id,
        findingIds,
        isChecked,
        changePasswordUrl,
      }),
    ),
  };
}

/** Saves a report, and returns the view that follows `result`. */
async function applyResult(result: WorkerResult): Promise<ScanView> {
  if (result.type === 'rejected') {
    return {name: 'rejected', rejections: result.rejections};
  }
  if (result.type !== 'report') {
    return {name: result.type === 'cancelled' ? 'overview' : 'failed'};
  }
  const {report} = result;
  if (report.loginCount === 0) {
    return {name: 'noLogins'};
  }
  try {
    await saveScan(toScanRequest(report));
  } catch {
    return {name: 'failed'};
  }
  await refreshCompanionState();
  useScanSession.setState({report, canRetry: report.uncheckedCount > 0});
  return {name: 'overview'};
}

async function runRequest(
  target: Worker,
  request: WorkerRequest,
): Promise<ScanView> {
  const view = await applyResult(await sendRequest(target, request));
  // Another scan can start while this report is being saved.
  if (target === worker) {
    showView(view);
    if (!useScanSession.getState().canRetry) {
      stopWorker();
    }
  }
  return view;
}

function isSameFile(first: File, second: File): boolean {
  return (
    first.name === second.name && first.lastModified === second.lastModified
  );
}

export async function startScan(
  sources: ExportSource[],
  {rangeUrl, idKey}: Pick<CompanionStatus, 'rangeUrl' | 'idKey'>,
): Promise<void> {
  if (sources.length === 0) {
    return;
  }
  stopWorker();
  worker = new Worker(new URL('./scanWorker.ts', import.meta.url), {
    type: 'module',
  });
  const files = sources.map(source => source.file);
  const view = await runRequest(worker, {type: 'scan', files, rangeUrl, idKey});
  // A rejected file may be the user's only vault, so deleting it is never offered.
  if (view.name === 'overview') {
    useScanSession.setState(({undeletedExports}) => ({
      undeletedExports: undeletedExports
        .filter(source => !files.some(file => isSameFile(file, source.file)))
        .concat(sources),
    }));
  }
}

export async function retryUnchecked(): Promise<void> {
  if (worker) {
    await runRequest(worker, {type: 'retryUnchecked'});
  }
}

/** A first scan is terminated, which also interrupts parsing. A retry keeps its Worker for the next try. */
export function cancelScan(): void {
  if (useScanSession.getState().canRetry) {
    worker?.postMessage({type: 'cancel'} satisfies WorkerRequest);
    return;
  }
  stopWorker();
  showView({name: 'overview'});
}

export function forgetReport(): void {
  stopWorker();
  useScanSession.setState({report: null, view: {name: 'overview'}});
}
