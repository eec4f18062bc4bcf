import {createTestPhone} from '../../__tests__/support/testPhone';
import {createEmptyData} from '../../domain/appData';
import {loadBrokerProfile} from '../actions/brokerProfileActions';
import {getChangedEntries} from '../persistence/getChangedEntries';
// A dump of a phone that used every feature. Never edit it: every later release must open it.
import fixture from './fixtures/formatVersion1.json';

async function openFixture() {
  const phone = createTestPhone();
  await phone.services.storage.setMany(fixture.entries);
  await phone.services.secretStore.setSecret(
    'brokerProfileKey',
    fixture.secrets.brokerProfileKey,
  );
  return phone.startRuntime();
}

function parseValues(entries) {
  return Object.fromEntries(
    Object.entries(entries).map(([key, text]) => [key, JSON.parse(text)]),
  );
}

test('every stored value opens with all of its fields', async () => {
  const {store} = await openFixture();
  const expected = parseValues(fixture.entries);
  delete expected.formatVersion;

  const loaded = parseValues(
    getChangedEntries(createEmptyData(), store.getData()),
  );

  expect(loaded).toMatchObject(expected);
});

test('the broker profile decrypts', async () => {
  const {profile} = await loadBrokerProfile(await openFixture());

  expect(profile).toMatchObject({fullName: 'Sample Person', city: 'Dayton'});
});
