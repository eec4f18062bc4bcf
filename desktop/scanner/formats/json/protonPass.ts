import {array, type InferType, number, object, string} from 'yup';
import {createEntry, type Entry} from '../entries';
import {optionalText, STRICT} from './schemas';

const TRASHED_STATE = 2;

const itemSchema = object({
  state: number().nullable(),
  data: object({
    type: string().required(),
    metadata: object({name: optionalText}).optional(),
    content: object({
      itemUsername: optionalText,
      itemEmail: optionalText,
      /** Older exports have this in place of `itemUsername` and `itemEmail`. */
      username: optionalText,
      password: optionalText,
      urls: array(optionalText).nullable(),
    })
      .nullable()
      .optional(),
  }).required(),
});

const vaultSchema = object({items: array(itemSchema).required()}).required();
const exportSchema = object({vaults: object().required()});

export function readProtonPassEntries(json: unknown): Entry[] {
  return Object.values(exportSchema.validateSync(json, STRICT).vaults)
    .flatMap(vault => vaultSchema.validateSync(vault, STRICT).items)
    .map(readItem);
}

function readItem({state, data}: InferType<typeof itemSchema>): Entry {
  if (state === TRASHED_STATE) {
    return 'deleted';
  }
  if (data.type !== 'login') {
    return 'notLogin';
  }
  const {content} = data;
  return createEntry({
    title: data.metadata?.name,
    username: content?.itemUsername || content?.itemEmail || content?.username,
    password: content?.password,
    urls: content?.urls ?? [],
  });
}
