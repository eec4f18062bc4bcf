import * as Keychain from 'react-native-keychain';
import {secretStore} from '../secretStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a missing secret reads as null', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);

  expect(await secretStore.getSecret('pairingCode')).toBeNull();
});

test('a read error rejects instead of reading as a missing secret', async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValue(new Error('Keystore is locked'));

  await expect(secretStore.getSecret('pairingCode')).rejects.toThrow(
    'Keystore is locked',
  );
});

test('a write that the keychain refuses rejects', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);

  await expect(secretStore.setSecret('pairingCode', 'value')).rejects.toThrow(
    'pairingCode',
  );
});
