import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import * as v from 'valibot';
import type {components} from '../api.generated';
import type {RelayClient} from './relayClient';

type Schemas = components['schemas'];

const putResponseSchema: v.GenericSchema<Schemas['PutSyncMessageResponse']> =
  v.object({id: v.string()});

const getResponseSchema: v.GenericSchema<Schemas['GetSyncMessageResponse']> =
  v.object({
    message: v.nullable(v.object({id: v.string(), ciphertext: v.string()})),
  });

function createRequestConfig(credential: string): AxiosRequestConfig {
  return {headers: {Authorization: `Bearer ${credential}`}};
}

/**
 * `http` supplies the server's base URL and the timeout. A failed request
 * rejects with its error, and a reply of the wrong shape with a `ValiError`.
 */
export function createHttpRelayClient(http: AxiosInstance): RelayClient {
  return {
    async putMessage(credential, direction, ciphertext) {
      const body: Schemas['PutSyncMessageRequest'] = {ciphertext};
      const response = await http.put<unknown>(
        `/sync-messages/${direction}`,
        body,
        createRequestConfig(credential),
      );
      v.parse(putResponseSchema, response.data);
    },
    async getMessage(credential, direction) {
      const response = await http.get<unknown>(
        `/sync-messages/${direction}`,
        createRequestConfig(credential),
      );
      return v.parse(getResponseSchema, response.data).message;
    },
    async acknowledgeMessage(credential, direction, messageId) {
      await http.delete(
        `/sync-messages/${direction}/${encodeURIComponent(messageId)}`,
        createRequestConfig(credential),
      );
    },
    async deleteMessages(credential) {
      await http.delete('/sync-messages', createRequestConfig(credential));
    },
  };
}
