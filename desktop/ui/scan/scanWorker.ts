/** The only code in the window that reads an export's content. It posts no password or hash. */
import {readExportFile} from '../../scanner/readExportFile';
import {ExportsRejectedError} from '../../scanner/rejections';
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

function readBrowserFile(file: File): Promise<ExportFile> {
  return readExportFile(file.name, {
    getByteCount: () => Promise.resolve(file.size),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  });
}

async function createReport(
  request: WorkerRequest,
  options: CheckOptions,
): Promise<ScanReport> {
  if (request.type === 'scan') {
    const files = await Promise.all(request.files.map(readBrowserFile));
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
