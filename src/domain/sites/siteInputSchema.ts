import {object, string, type InferType} from 'yup';
import {getCanonicalDomain} from '../../../core/domainNames';
import {createSearchKey} from './siteDirectory';

const MAXIMUM_NAME_LENGTH = 80;

export const siteInputSchema = object({
  text: string()
    .defined()
    .trim()
    .test(
      'hasName',
      "Type a site's name or web address.",
      text => createSearchKey(text) !== '',
    )
    .test(
      'nameLength',
      `Use a web address, or a name of up to ${MAXIMUM_NAME_LENGTH} characters.`,
      text =>
        text.length <= MAXIMUM_NAME_LENGTH || getCanonicalDomain(text) !== null,
    ),
});
export type SiteInput = InferType<typeof siteInputSchema>;

export const siteAddressSchema = object({
  text: string()
    .defined()
    .test(
      'hasDomain',
      'Type a web address, such as example.com.',
      text => getCanonicalDomain(text) !== null,
    ),
});
