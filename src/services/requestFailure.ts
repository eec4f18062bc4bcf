import {isAxiosError} from 'axios';
import * as v from 'valibot';

export type RequestFailure = {
  /** `offline`: no reply in time. `busy`: HTTP 429. `failed`: any other error, or a reply of the wrong shape. */
  kind: 'offline' | 'busy' | 'failed';
  /** The `code` of the server's error body. */
  code?: string;
};

const errorBodySchema = v.object({code: v.string()});

export function getRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError<unknown>(error)) {
    return {kind: 'failed'};
  }
  if (!error.response) {
    return {kind: 'offline'};
  }
  const {status, data} = error.response;
  return {
    kind: status === 429 ? 'busy' : 'failed',
    code: v.is(errorBodySchema, data) ? data.code : undefined,
  };
}
