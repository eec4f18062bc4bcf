import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {object, string} from 'yup';
import type {RelayClient} from './relayClient';

const putResponseSchema = object({
  id: string().required(),
}).required();

const getResponseSchema = object({
  message: object({id: string().required(), ciphertext: string().required()})
    .nullable()
    .defined(),
}).required();

function createRequestConfig(credential: string): AxiosRequestConfig {
  return {headers: {Authorization: `Bearer ${credential}`}};
}

/**
 * `http` supplies the server's base URL and the timeout. A failed request
 * rejects with its error, and a reply of the wrong shape with a yup `ValidationError`.
 */
export function createHttpRelayClient(http: AxiosInstance): RelayClient {
  return {
    async putMessage(credential, direction, ciphertext) {
      const body = {ciphertext};
      const response = await http.put<unknown>(
        `/sync-messages/${direction}`,
        body,
        createRequestConfig(credential),
      );
      putResponseSchema.validateSync(response.data, {strict: true});
    },
    async getMessage(credential, direction) {
      const response = await http.get<unknown>(
        `/sync-messages/${direction}`,
        createRequestConfig(credential),
      );
      return getResponseSchema.validateSync(response.data, {strict: true})
        .message;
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
