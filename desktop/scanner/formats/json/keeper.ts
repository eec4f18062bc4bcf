import {array, object} from 'yup';
import {createEntry, type Entry} from '../entries';
import {optionalText, STRICT} from './schemas';

const exportSchema = object({
  records: array(
    object({
      $type: optionalText,
      title: optionalText,
      login: optionalText,
      password: optionalText,
      login_url: optionalText,
    }),
  ).required(),
});

export function readKeeperEntries(json: unknown): Entry[] {
  return exportSchema.validateSync(json, STRICT).records.map(record =>
    // A record without `$type` predates record types and is a login.
    record.$type && record.$type !== 'login'
      ? 'notLogin'
      : createEntry({
          title: record.title,
          username: record.login,
          password: record.password,
          urls: [record.login_url],
        }),
  );
}
