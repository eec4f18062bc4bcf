import type {Direction} from '../../core/sync/relayClient';
import type {MockState} from './mockState';
import {
  createJsonResponse,
  getStringField,
  type MockRequest,
  NO_CONTENT,
  type Route,
} from './route';

const MESSAGE_PATH = /^\/sync-messages\/(to-phone|to-desktop)$/;

function getCredential({headers}: MockRequest): string {
  return getStringField(headers, 'authorization');
}

/** The sync relay, in memory. */
export function createRelayRoutes(state: MockState): Route[] {
  return [
    {
      method: 'PUT',
      path: MESSAGE_PATH,
      async handle(request, [direction]) {
        const credential = getCredential(request);
        await state.relay.putMessage(
          credential,
          direction as Direction,
          getStringField(request.body, 'ciphertext'),
        );
        const message = await state.relay.getMessage(
          credential,
          direction as Direction,
        );
        return createJsonResponse({id: message?.id});
      },
    },
    {
      method: 'GET',
      path: MESSAGE_PATH,
      handle: async (request, [direction]) =>
        createJsonResponse({
          message: await state.relay.getMessage(
            getCredential(request),
            direction as Direction,
          ),
        }),
    },
    {
      method: 'DELETE',
      path: /^\/sync-messages\/(to-phone|to-desktop)\/([^/]+)$/,
      async handle(request, [direction, messageId = '']) {
        await state.relay.acknowledgeMessage(
          getCredential(request),
          direction as Direction,
          messageId,
        );
        return NO_CONTENT;
      },
    },
    {
      method: 'DELETE',
      path: /^\/sync-messages$/,
      async handle(request) {
        await state.relay.deleteMessages(getCredential(request));
        return NO_CONTENT;
      },
    },
  ];
}
