import sampleData from '../../dev/mock-server/sampleData.json' with {type: 'json'};
import {CatalogueRepository} from '../src/breaches/catalogue/catalogue.repository.js';
import {importAddressList} from '../src/breaches/import/import-address-list.js';
import type {Database} from '../src/database/database.js';

/** Adds the fictional breaches and their addresses, flagged as samples. Repeatable. */
export async function seedSamples(database: Database): Promise<void> {
  await new CatalogueRepository(database).seedBreaches(sampleData.breaches);
  for (const {id} of sampleData.breaches) {
    const addresses = Object.entries(sampleData.breachIdsByAddress)
      .filter(([, breachIds]) => breachIds.includes(id))
      .map(([address]) => address);
    await importAddressList(database, {
      breachId: id,
      openLines: () => addresses,
      isSample: true,
    });
  }
}
