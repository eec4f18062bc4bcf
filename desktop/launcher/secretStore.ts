import {AsyncEntry} from '@napi-rs/keyring';
import {LauncherError} from './launcherError';

/** Holds the pairing code. A failure rejects with the code `no_credential_store`. */
export interface SecretStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export function createKeyringSecretStore(serviceName: string): SecretStore {
  async function accessEntry<Result>(
    operation: (entry: AsyncEntry) => Promise<Result>,
  ): Promise<Result> {
    try {
      // Unless the store is pinned, Linux falls back to kernel memory, which a reboot clears.
      return await operation(
        new AsyncEntry(serviceName, 'pairing-code', {
          linux: {store: 'secret-service'},
        }),
      );
    } catch (cause) {
      throw new LauncherError(
        'no_credential_store',
        'The operating system credential store is missing or locked.',
        {cause},
      );
    }
  }

  return {
    readSecret: () => accessEntry(entry => entry.getPassword()),
    writeSecret: secret => accessEntry(entry => entry.setPassword(secret)),
    async deleteSecret() {
      await accessEntry(entry => entry.deleteCredential());
    },
  };
}
