import {LauncherError} from '../launcherError';
import type {SecretStore} from '../secretStore';

export function createMemorySecretStore(): SecretStore {
  let storedSecret: string | null = null;
  return {
    readSecret: async () => storedSecret,
    writeSecret: async secret => {
      storedSecret = secret;
    },
    deleteSecret: async () => {
      storedSecret = null;
    },
  };
}

async function rejectAccess(): Promise<never> {
  throw new LauncherError('no_credential_store', 'The test store is locked.');
}

export const LOCKED_SECRET_STORE: SecretStore = {
  readSecret: rejectAccess,
  writeSecret: rejectAccess,
  deleteSecret: rejectAccess,
};
