import type {BrokerProfile} from '../../domain/brokers/brokerProfile';
import {
  createProfileKey,
  decryptProfile,
  encryptProfile,
} from '../../domain/brokers/profileCipher';
import {
  createBrokerProfile,
  type ProfileFormValues,
} from '../../domain/brokers/profileForm';
import type {SecretStore} from '../../services/device';
import type {Runtime} from '../runtime';

/**
 * `keychainFailed` is temporary. `undecryptable` is permanent: the key is gone,
 * as after a transfer to another phone, or the ciphertext is corrupt.
 */
export type BrokerProfileResult =
  | {status: 'ready'; profile: BrokerProfile}
  | {status: 'empty' | 'undecryptable' | 'keychainFailed'; profile?: never};

/** Never rejects and never writes. */
export async function loadBrokerProfile({
  services,
  store,
}: Runtime): Promise<BrokerProfileResult> {
  const {ciphertext} = store.getData().brokerProfile;
  if (ciphertext === undefined) {
    return {status: 'empty'};
  }
  try {
    const key = await services.secretStore.getSecret('brokerProfileKey');
    const profile = key === null ? undefined : decryptProfile(ciphertext, key);
    return profile ? {status: 'ready', profile} : {status: 'undecryptable'};
  } catch {
    return {status: 'keychainFailed'};
  }
}

async function getOrCreateKey(secretStore: SecretStore): Promise<string> {
  const existingKey = await secretStore.getSecret('brokerProfileKey');
  if (existingKey !== null) {
    return existingKey;
  }
  const key = createProfileKey();
  await secretStore.setSecret('brokerProfileKey', key);
  return key;
}

/** Rejects when the keychain fails, in which case the key and the stored profile are unchanged. */
export async function saveBrokerProfile(
  {services, store}: Runtime,
  values: ProfileFormValues,
): Promise<void> {
  const wasErased = store.createErasureCheck();
  const key = await getOrCreateKey(services.secretStore);
  if (wasErased()) {
    return;
  }
  store.update((draft, now) => {
    draft.brokerProfile = {
      ciphertext: encryptProfile(createBrokerProfile(values, now), key),
    };
  });
}

/** Keeps the brokers' statuses. */
export function deleteBrokerProfile({store}: Runtime): void {
  store.update(draft => {
    draft.brokerProfile = {};
  });
}
