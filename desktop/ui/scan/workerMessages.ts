import type {Rejection, ScanProgress, ScanReport} from '../../scanner/types';

export type WorkerRequest =
  | {type: 'scan'; files: File[]; rangeUrl: string; idKey: string}
  | {type: 'retryUnchecked'}
  | {type: 'cancel'};

export type WorkerResult =
  | {type: 'report'; report: ScanReport}
  | {type: 'rejected'; rejections: Rejection[]}
  | {type: 'cancelled'}
  | {type: 'failed'};

export type WorkerMessage =
  WorkerResult | {type: 'progress'; progress: ScanProgress};
