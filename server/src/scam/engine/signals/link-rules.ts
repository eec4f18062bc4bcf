import {findImitatedBrand} from '../brands/find-imitated-brand.js';
import {classifyHost} from '../domains/classify-host.js';
import {
  FILE_STORAGE_DOMAINS,
  OFFICIAL_SOUNDING_WORDS,
  THROWAWAY_SUFFIXES,
  UNCOMMON_SUFFIXES,
} from '../domains/domain-lists.js';
import {isRandomLabel} from '../domains/is-random-label.js';
import type {Message, MessageLink} from '../message/parse-message.js';
import type {Finding} from './finding.js';

type LinkRule = (
  link: MessageLink,
  message: Message,
) => Omit<Finding, 'matchedSubstrings'> | undefined;

const WEB_PAGE_PATH = /\.html?\b|#|^\/ipfs\//i;

const checkUserinfo: LinkRule = ({userinfo, host}) =>
  userinfo === undefined
    ? undefined
    : {
        code: 'link_userinfo',
        weight: 4,
        overridesReassurance: true,
        title: 'The link hides where it goes',
        detail: `The part before the @ sign is a decoy, and it really opens ${host.domain}.`,
      };

const checkPunycode: LinkRule = ({host}) =>
  host.hostname.includes('xn--')
    ? {
        code: 'link_punycode',
        weight: 2.5,
        title: 'The link uses foreign letters',
        detail:
          'Letters from other alphabets can make a fake address look real.',
      }
    : undefined;

const checkIpAddress: LinkRule = ({host}) =>
  host.isIpAddress
    ? {
        code: 'link_ip_address',
        weight: 2.5,
        title: 'The link is a number, not a name',
        detail: 'Real companies use their own name in their links.',
      }
    : undefined;

const checkLookalike: LinkRule = ({host, type}) => {
  // On a shared host only the subdomain is the publisher's choice.
  const chosenHost =
    type === 'shared_host' ? {...host, suffix: host.domain} : host;
  const imitation =
    (type === 'unknown' || type === 'shared_host') && !host.isIpAddress
      ? findImitatedBrand(chosenHost)
      : undefined;
  if (!imitation) {
    return undefined;
  }
  const {brand, isBlatant} = imitation;
  return {
    code: 'link_lookalike',
    weight: isBlatant ? 3.5 : 1.5,
    category: brand.category,
    title: isBlatant
      ? `The link isn't ${brand.name}`
      : `The link may not be ${brand.name}`,
    detail: `It borrows the name, but the real address is ${brand.domains[0]}.`,
  };
};

const checkLabel: LinkRule = ({labelHost, host, type}) =>
  labelHost &&
  labelHost.domain !== host.domain &&
  type !== 'messaging_service' &&
  classifyHost(labelHost) === 'official'
    ? {
        code: 'link_label_mismatch',
        weight: 3.5,
        title: "The link doesn't go where it says",
        detail: `It shows ${labelHost.domain} but opens ${host.domain}.`,
      }
    : undefined;

const checkSuffix: LinkRule = ({host, type, isSendersOwn}) => {
  const isThrowaway = THROWAWAY_SUFFIXES.has(host.suffix);
  if (
    type !== 'unknown' ||
    !(isThrowaway || (UNCOMMON_SUFFIXES.has(host.suffix) && !isSendersOwn))
  ) {
    return undefined;
  }
  return {
    code: 'link_throwaway_domain',
    weight: isThrowaway ? 2.25 : 1,
    title: 'The link has an unusual ending',
    detail: `Scammers often use cheap addresses that end in .${host.suffix}.`,
  };
};

const checkRandomName: LinkRule = ({host, type, isSendersOwn}) =>
  type === 'unknown' &&
  isRandomLabel(host.label) &&
  !host.label.startsWith('xn--') &&
  !isSendersOwn
    ? {
        code: 'link_random_domain',
        weight: 1.25,
        title: 'The link looks made up',
        detail: `${host.domain} looks like random letters or numbers, not a company's name.`,
      }
    : undefined;

const checkOfficialSoundingName: LinkRule = ({host, type, isSendersOwn}) => {
  const wordCount = host.label.match(OFFICIAL_SOUNDING_WORDS)?.length ?? 0;
  const hasDecoySuffix = /[.-](?:com|gov|org)[.-]/.test(
    host.hostname.slice(0, -host.suffix.length),
  );
  const isOfficialSounding =
    hasDecoySuffix ||
    wordCount >= 2 ||
    (wordCount === 1 && host.label.includes('-'));
  return type === 'unknown' &&
    isOfficialSounding &&
    (hasDecoySuffix || !isSendersOwn)
    ? {
        code: 'link_official_sounding',
        weight: hasDecoySuffix ? 2.5 : 1.5,
        title: 'The link is dressed up to look official',
        detail: `Anyone can buy an address like ${host.domain}.`,
      }
    : undefined;
};

const checkShortener: LinkRule = ({type}) =>
  type === 'shortener'
    ? {
        code: 'link_shortener',
        weight: 0.75,
        title: 'The link is shortened',
        detail: "A short link hides where you'll end up.",
      }
    : undefined;

const checkSharedHost: LinkRule = ({type, host, path}) => {
  if (type !== 'shared_host') {
    return undefined;
  }
  // Businesses keep images and documents in file storage, and web pages on their own site.
  const isStoredPage =
    FILE_STORAGE_DOMAINS.has(host.domain) && WEB_PAGE_PATH.test(path);
  return {
    code: 'link_shared_host',
    weight: isStoredPage ? 2.25 : 1.25,
    title: 'Anyone could have made this page',
    detail: `${host.domain} lets anybody publish pages, including scammers.`,
  };
};

const checkChatLink: LinkRule = ({type}, {headers}) =>
  type === 'chat' && !headers.from
    ? {
        code: 'request_chat_app',
        weight: 2,
        title: 'It moves you to another chat app',
        detail:
          "Scammers switch to apps where they're harder to block or trace.",
      }
    : undefined;

export const LINK_RULES = [
  checkUserinfo,
  checkPunycode,
  checkIpAddress,
  checkLookalike,
  checkLabel,
  checkSuffix,
  checkRandomName,
  checkOfficialSoundingName,
  checkShortener,
  checkSharedHost,
  checkChatLink,
];
