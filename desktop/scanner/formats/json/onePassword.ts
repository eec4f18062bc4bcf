import {array, boolean, type InferType, object, string} from 'yup';
import {createEntry, type Entry} from '../entries';
import {optionalText, STRICT} from './schemas';

const LOGIN_CATEGORY = '001';
const PASSWORD_CATEGORY = '005';

const itemSchema = object({
  categoryUuid: string().required(),
  state: optionalText,
  trashed: boolean().nullable(),
  overview: object({
    title: optionalText,
    url: optionalText,
    urls: array(object({url: optionalText})).nullable(),
  }).optional(),
  details: object({
    password: optionalText,
    loginFields: array(
      object({designation: optionalText, value: optionalText}),
    ).nullable(),
  }).optional(),
});

const exportSchema = object({
  accounts: array(
    object({
      vaults: array(object({items: array(itemSchema).nullable()})).required(),
    }),
  ).required(),
});

export function readOnePasswordEntries(json: unknown): Entry[] {
  return exportSchema
    .validateSync(json, STRICT)
    .accounts.flatMap(account => account.vaults)
    .flatMap(vault => vault.items ?? [])
    .map(readItem);
}

function readItem(item: InferType<typeof itemSchema>): Entry {
  const {categoryUuid, overview, details} = item;
  if (item.state === 'trashed' || item.trashed) {
    return 'deleted';
  }
  if (categoryUuid !== LOGIN_CATEGORY && categoryUuid !== PASSWORD_CATEGORY) {
    return 'notLogin';
  }
  const getField = (designation: string): string | null | undefined =>
    details?.loginFields?.find(
      field => field.designation === designation && field.value,
    )?.value;
  return createEntry({
    title: overview?.title,
    username: getField('username'),
    password: getField('password') ?? details?.password,
    urls: [overview?.url, ...(overview?.urls ?? []).map(({url}) => url)],
  });
}
