import axios, {getAdapter, type AxiosAdapter, type AxiosInstance} from 'axios';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * `send` is the transport. Axios's own `timeout` is an idle timer on iOS, so
 * the deadline for the whole request is an abort signal.
 */
export function createApiClient(
  serverUrl: string,
  send: AxiosAdapter = getAdapter('xhr'),
): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    adapter: async config => {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        return await send({...config, signal: controller.signal});
      } finally {
        clearTimeout(timer);
      }
    },
  });
}
