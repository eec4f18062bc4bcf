import type {
  Direction,
  RelayClient,
  RelayMessage,
} from '../../core/sync/relayClient';

function createKey(credential: string, direction: Direction): string {
  return `${credential} ${direction}`;
}

/** A relay in memory, without expiry or byte limits. Pass one instance to both devices. */
export function createMemoryRelay(): RelayClient {
  const messages = new Map<string, RelayMessage>();
  let messageCount = 0;
  return {
    putMessage(credential, direction, ciphertext) {
      messageCount += 1;
      const id = `message-${messageCount}`;
      messages.set(createKey(credential, direction), {id, ciphertext});
      return Promise.resolve();
    },
    getMessage(credential, direction) {
      const message = messages.get(createKey(credential, direction));
      return Promise.resolve(message ?? null);
    },
    acknowledgeMessage(credential, direction, messageId) {
      const key = createKey(credential, direction);
      if (messages.get(key)?.id === messageId) {
        messages.delete(key);
      }
      return Promise.resolve();
    },
    deleteMessages(credential) {
      messages.delete(createKey(credential, 'to-phone'));
      messages.delete(createKey(credential, 'to-desktop'));
      return Promise.resolve();
    },
  };
}
