import {createHash} from 'node:crypto';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {onTestFinished} from 'vitest';
import {scanExports} from '../../scanExports';
import type {ExportFile, Scan, ScanOptions} from '../../types';

export type Fault = (response: ServerResponse) => void;

export type RangeServer = {
  url: string;
  requests: IncomingMessage[];
  /** Returns the fault, if any, that replaces the reply for `prefix`. */
  getFault: (prefix: string) => Fault | undefined;
};

export const FILLER_ROW = `${'A'.repeat(35)}:3`;

export function hashSha1(text: string): string {
  return createHash('sha1').update(text).digest('hex').toUpperCase();
}

/** Serves `breachCounts`, keyed by password, until the current test ends. */
export async function startRangeServer(
  breachCounts: Record<string, number> = {},
): Promise<RangeServer> {
  const rangeServer: RangeServer = {
    url: '',
    requests: [],
    getFault: () => undefined,
  };
  const server = createServer((request, response) => {
    rangeServer.requests.push(request);
    const prefix = request.url?.replace('/range/', '') ?? '';
    const fault = rangeServer.getFault(prefix);
    if (fault) {
      fault(response);
      return;
    }
    const rows = Object.entries(breachCounts)
      .filter(([password]) => hashSha1(password).startsWith(prefix))
      .map(([password, count]) => `${hashSha1(password).slice(5)}:${count}`);
    response.end([FILLER_ROW, ...rows].join('\r\n'));
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  rangeServer.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return rangeServer;
}

export function scanFiles(
  server: RangeServer,
  files: ExportFile[],
  options: Partial<ScanOptions> = {},
): Promise<Scan> {
  return scanExports({
    files,
    rangeUrl: server.url,
    idKey: 'test-key',
    retryPolicy: {attemptCount: 5, timeoutStepMs: 10_000, initialDelayMs: 0},
    ...options,
  });
}
