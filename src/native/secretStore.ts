import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretName, SecretStore} from '../services/device';

function getService(name: SecretName): string {
  return `app.porchlight.${name}`;
}

export const secretStore: SecretStore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: getService(name)});
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      // The background task reads secrets while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret ${name}`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({service: getService(name)});
  },
};
