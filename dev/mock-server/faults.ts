export type Fault = (
  | {kind: 'delay'; delayMs: number}
  | {kind: 'drop'}
  | {kind: 'rate_limit'}
  | {kind: 'response'; status: number; body?: string}
) & {
  /** Limits the fault to paths that start with this. */
  pathPrefix?: string;
  /** The number of requests after which the fault ends. Default: until it is cleared. */
  requestCount?: number;
};

export function parseFault(body: unknown): Fault {
  const fault = body as Fault | undefined;
  if (
    fault?.kind === 'drop' ||
    fault?.kind === 'rate_limit' ||
    (fault?.kind === 'delay' && typeof fault.delayMs === 'number') ||
    (fault?.kind === 'response' && typeof fault.status === 'number')
  ) {
    return fault;
  }
  throw new TypeError(
    'kind must be "drop", "rate_limit", "delay" with delayMs, or "response" with status',
  );
}

/** Returns the fault that applies to `path`, and counts the request against it. */
export function consumeFault(
  state: {fault: Fault | null},
  path: string,
): Fault | null {
  const {fault} = state;
  if (!fault || !path.startsWith(fault.pathPrefix ?? '/')) {
    return null;
  }
  if (fault.requestCount !== undefined) {
    const requestCount = fault.requestCount - 1;
    state.fault = requestCount > 0 ? {...fault, requestCount} : null;
  }
  return fault;
}
