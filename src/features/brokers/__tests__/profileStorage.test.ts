import {createTestPhone} from '../../../__tests__/support/testPhone';
import {
  loadBrokerProfile,
  saveBrokerProfile,
} from '../../../store/actions/brokerProfileActions';
import {createPhoneWithProfile, PROFILE_VALUES} from './support';

test('a keychain read error during a save keeps the key and the profile', async () => {
  const phone = await createPhoneWithProfile();
  const runtime = await phone.startRuntime();
  const setSecret = jest.spyOn(phone.services.secretStore, 'setSecret');
  jest
    .spyOn(phone.services.secretStore, 'getSecret')
    .mockRejectedValueOnce(new Error('Keychain unavailable'));

  await expect(
    saveBrokerProfile(runtime, {...PROFILE_VALUES, city: 'Detroit'}),
  ).rejects.toThrow('Keychain unavailable');

  expect(setSecret).not.toHaveBeenCalled();
  expect((await loadBrokerProfile(runtime)).profile?.city).toBe('Kalamazoo');
});

test('saving the same profile again uses a new nonce', async () => {
  const runtime = await (await createPhoneWithProfile()).startRuntime();
  const {ciphertext} = runtime.store.getData().brokerProfile;

  await saveBrokerProfile(runtime, PROFILE_VALUES);

  expect(runtime.store.getData().brokerProfile.ciphertext).not.toBe(ciphertext);
});

test('a ciphertext without its key is undecryptable', async () => {
  const phone = await createPhoneWithProfile();
  await phone.services.secretStore.deleteSecret('brokerProfileKey');

  const result = await loadBrokerProfile(await phone.startRuntime());

  expect(result).toEqual({status: 'undecryptable'});
});

test('a truncated ciphertext is undecryptable', async () => {
  const phone = await createPhoneWithProfile();
  await phone.seed(({brokerProfile}) => {
    brokerProfile.ciphertext = brokerProfile.ciphertext?.slice(0, -2);
  });

  const result = await loadBrokerProfile(await phone.startRuntime());

  expect(result).toEqual({status: 'undecryptable'});
});

test('a save in flight during "Delete all data" is discarded', async () => {
  const runtime = await createTestPhone().startRuntime();

  await Promise.all([
    saveBrokerProfile(runtime, PROFILE_VALUES),
    runtime.store.erasePersonalData(),
  ]);

  expect(runtime.store.getData().brokerProfile).toEqual({});
});
