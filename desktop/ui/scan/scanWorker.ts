/** The only code in the window that reads an export's content. It posts no password or hash. */
import {assertFileSize} from '../../scanner/limits';
import {
  ExportsRejectedError,
  UnreadableExportError,
} from '../../scanner/rejections';
import {scanExports} from '../../scanner/scanExports';
import type {
  CheckOptions,
  ExportFile,
  Scan,
  ScanReport,
} from '../../scanner/types';
import type {WorkerMessage, WorkerRequest} from './workerMessages';

let scan: Scan | undefined;
let controller = new AbortController();

function sendMessage(message: WorkerMessage): void {
  postMessage(message);
}

async function readExportFile(file: File): Promise<ExportFile> {
  try {
    assertFileSize(file.size);
    return {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
  } catch (error) {
    const {code, message} =
      error instanceof UnreadableExportError
        ? error
        : {
            code: 'unsupportedFormat' as const,
            message:
              'This can’t be opened. If it is a folder, choose the export file inside it.',
          };
    throw new ExportsRejectedError([{fileName: file.name, code, message}]);
  }
}

async function createReport(
  request: WorkerRequest,
  options: CheckOptions,
): Promise<ScanReport> {
  if (request.type === 'scan') {
    const files = await Promise.all(request.files.map(readExportFile));
    scan = await scanExports({...request, ...options, files});
    return scan.report;
  }
  if (!scan) {
    throw new Error(`request.type ${request.type} needs an earlier scan`);
  }
  return scan.retryUnchecked(options);
}

async function handleRequest(request: WorkerRequest): Promise<void> {
  if (request.type === 'cancel') {
    controller.abort();
    return;
  }
  controller = new AbortController();
  const {signal} = controller;
  try {
    const report = await createReport(request, {
      signal,
      onProgress: progress => sendMessage({type: 'progress', progress}),
    });
    sendMessage({type: 'report', report});
  } catch (error) {
    sendMessage(
      error instanceof ExportsRejectedError
        ? {type: 'rejected', rejections: error.rejections}
        : {type: signal.aborted ? 'cancelled' : 'failed'},
    );
  }
}

addEventListener('message', (event: MessageEvent<WorkerRequest>) => {
  void handleRequest(event.data);
});
