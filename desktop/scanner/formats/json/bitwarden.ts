import {array, number, object} from 'yup';
import {createEntry, type Entry} from '../entries';
import {optionalText, STRICT} from './schemas';

const LOGIN_TYPE = 1;

const exportSchema = object({
  items: array(
    object({
      type: number().required(),
      name: optionalText,
      deletedDate: optionalText,
      login: object({
        username: optionalText,
        password: optionalText,
        uris: array(object({uri: optionalText})).nullable(),
      })
        .nullable()
        .optional(),
    }),
  ).required(),
});

export function readBitwardenEntries(json: unknown): Entry[] {
  return exportSchema.validateSync(json, STRICT).items.map(item => {
    if (item.deletedDate) {
      return 'deleted';
    }
    if (item.type !== LOGIN_TYPE) {
      return 'notLogin';
    }
    return createEntry({
      title: item.name,
      username: item.login?.username,
      password: item.login?.password,
      urls: item.login?.uris?.map(({uri}) => uri) ?? [],
    });
  });
}
