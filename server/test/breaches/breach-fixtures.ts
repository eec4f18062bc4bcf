import {hash} from 'node:crypto';
import type supertest from 'supertest';
import {
  importAddressList,
  type ImportResult,
} from '../../src/breaches/import/import-address-list.js';
import type {Database} from '../../src/database/database.js';
import type {TestApplication} from '../support/test-application.js';

export function lookUpAddress(
  {http}: TestApplication,
  address: string,
): supertest.Test {
  return http.post('/breaches/lookup').send({emailHash: hash('sha1', address)});
}

export function getBreachIds(response: supertest.Response): string[] {
  return response.body.breaches.map(({id}: {id: string}) => id);
}

export function importLines(
  database: Database,
  breachId: string,
  lines: Iterable<string> | AsyncIterable<string>,
): Promise<ImportResult> {
  return importAddressList(database, {breachId, openLines: () => lines});
}

/** Returns the breach tables to their state after the migration. */
export async function resetBreachTables(database: Database): Promise<void> {
  await database.query(`
    DELETE FROM breach_addresses;
    DELETE FROM breach_imports;
    DELETE FROM breaches;
    UPDATE breach_catalogue SET revision = 0, refreshed_at = NULL;
    UPDATE breach_coverage SET breach_count = 0, updated_at = NULL`);
}

export function createProviderRecord(fields: object = {}): object {
  return {
    Name: 'NewShop',
    Title: 'New Shop',
    Domain: 'new-shop.test',
    BreachDate: '2026-01-02',
    AddedDate: '2026-02-03T04:05:06Z',
    PwnCount: 10,
    Description: '<p>Fictional.</p>',
    DataClasses: ['Passwords'],
    IsVerified: true,
    IsFabricated: false,
    IsSensitive: false,
    IsRetired: false,
    IsSpamList: false,
    IsMalware: false,
    IsStealerLog: false,
    ...fields,
  };
}
