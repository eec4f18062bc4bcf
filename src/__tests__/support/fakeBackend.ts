import {AxiosError, CanceledError, type AxiosAdapter} from 'axios';

export type FakeRequest = {
  route: string;
  body: any;
  headers: Record<string, any>;
};
export type FakeReply = {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
};
type Handler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

/** `slow` never answers. */
type Fault = 'offline' | 'slow' | 'busy';

/** The transport under the app's real HTTP services. A route is named like "POST /scam". */
export function createFakeBackend() {
  const handlers = new Map<string, Handler>();
  const requests: FakeRequest[] = [];
  let fault: Fault | undefined;

  const send: AxiosAdapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request = {
      route,
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    if (fault === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    if (fault === 'slow') {
      await new Promise((_, reject) =>
        config.signal?.addEventListener?.('abort', () =>
          reject(new CanceledError()),
        ),
      );
    }
    const handler =
      fault === 'busy' ? () => ({status: 429}) : handlers.get(route);
    const {
      status = 200,
      body,
      headers = {},
    }: FakeReply = handler ? await handler(request) : {status: 404};
    const response = {status, statusText: '', data: body, headers, config};
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(
        `Status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  return {
    send,
    setRoute: (route: string, handler: Handler) =>
      void handlers.set(route, handler),
    setFault: (newFault: Fault | undefined) => void (fault = newFault),
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
    getAllRequests: () => requests,
  };
}
