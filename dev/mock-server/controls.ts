import {completeBreach} from './catalogueRoutes';
import {type Fault, parseFault} from './faults';
import {hashSha1} from './hashSha1';
import {type Breach, createMockState, type MockState} from './mockState';
import {type ModelReply, parseModelReply} from './modelRoutes';
import {
  createJsonResponse,
  getStringField,
  type MockRequest,
  NO_CONTENT,
  type Route,
} from './route';

export const CONTROL_PATH_PREFIX = '/control/';

export type MockControls = {
  /** Replaces the active fault; null clears it. */
  setFault(fault: Fault | null): void;
  /** Adds a breach to the provider's catalogue, with defaults for the missing fields. */
  publishBreach(breach: Pick<Breach, 'domain'> & Partial<Breach>): Breach;
  addBreachedPassword(password: string, breachCount: number): void;
  setModelReply(reply: ModelReply): void;
  /** The latest requests, oldest first, without control requests. */
  getRequests(pathPrefix?: string): MockRequest[];
  resetState(): void;
};

export function createControls(state: MockState): MockControls {
  return {
    setFault(fault) {
      state.fault = fault;
    },
    publishBreach(fields) {
      const breach = completeBreach(fields, state.publishedBreaches.length);
      state.publishedBreaches = [
        ...state.publishedBreaches.filter(({id}) => id !== breach.id),
        breach,
      ];
      return breach;
    },
    addBreachedPassword(password, breachCount) {
      state.addedHashCounts.set(hashSha1(password), breachCount);
    },
    setModelReply(reply) {
      state.modelReply = reply;
    },
    getRequests: (pathPrefix = '/') =>
      state.requests.filter(({path}) => path.startsWith(pathPrefix)),
    resetState() {
      Object.assign(state, createMockState());
    },
  };
}

function createCommandRoute(
  method: string,
  name: string,
  runCommand: (body: unknown) => void,
): Route {
  return {
    method,
    path: new RegExp(`^${CONTROL_PATH_PREFIX}${name}$`),
    handle({body}) {
      runCommand(body);
      return NO_CONTENT;
    },
  };
}

/** The controls over HTTP, for a mock server in another process. */
export function createControlRoutes(controls: MockControls): Route[] {
  return [
    createCommandRoute('POST', 'fault', body =>
      controls.setFault(parseFault(body)),
    ),
    createCommandRoute('DELETE', 'fault', () => controls.setFault(null)),
    createCommandRoute('POST', 'model-reply', body =>
      controls.setModelReply(parseModelReply(body)),
    ),
    createCommandRoute('POST', 'reset', () => controls.resetState()),
    {
      method: 'POST',
      path: /^\/control\/breaches$/,
      handle({body}) {
        const domain = getStringField(body, 'domain');
        return createJsonResponse(
          controls.publishBreach({...(body as object), domain}),
          201,
        );
      },
    },
    {
      method: 'GET',
      path: /^\/control\/requests$/,
      handle: () => createJsonResponse(controls.getRequests()),
    },
  ];
}
