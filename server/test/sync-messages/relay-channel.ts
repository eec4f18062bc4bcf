import {randomBytes} from 'node:crypto';
import type {TestApplication} from '../support/test-application.js';

export function createCiphertext(byteCount = 64): string {
  return randomBytes(byteCount).toString('base64');
}

/** Returns the requests of a new channel. */
export function createChannel({http}: TestApplication) {
  const credential = randomBytes(32).toString('hex');
  const headers = {Authorization: `Bearer ${credential}`};
  return {
    credential,
    putMessage: (ciphertext = createCiphertext(), direction = 'to-phone') =>
      http.put(`/sync-messages/${direction}`).set(headers).send({ciphertext}),
    getMessage: async (direction = 'to-phone') => {
      const request = http.get(`/sync-messages/${direction}`).set(headers);
      return (await request.expect(200)).body.message;
    },
    acknowledgeMessage: (id: string) =>
      http.delete(`/sync-messages/to-phone/${id}`).set(headers),
    deleteMessages: () => http.delete('/sync-messages').set(headers),
  };
}
