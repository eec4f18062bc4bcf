import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {UnreadableExportError} from '../rejections';
import {createEntry, type Entry, type ParsedExport} from './entries';

/** The shape that `parser`'s options give every element. */
type Element = {'#text'?: string; '@_Protected'?: string} & {
  [tagName in TagName]?: Element[];
};

type TagName =
  | 'KeePassFile'
  | 'Meta'
  | 'RecycleBinUUID'
  | 'Root'
  | 'Group'
  | 'UUID'
  | 'Entry'
  | 'String'
  | 'Key'
  | 'Value';

/** The value of `RecycleBinUUID` in a database that has no recycle bin. */
const NIL_UUID = 'AAAAAAAAAAAAAAAAAAAAAA==';

const parser = new XMLParser({
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  alwaysCreateTextNode: true,
  ignoreAttributes: false,
  // Passwords keep their spaces and leading zeros.
  trimValues: false,
  parseTagValue: false,
  // Also enables numeric character references.
  htmlEntities: true,
});

export function parseKeePassXml(text: string): ParsedExport {
  if (!text.includes('<KeePassFile')) {
    throw new UnreadableExportError(
      'unsupportedFormat',
      'This is a web page or an XML file that isn’t a KeePass 2 export. Export your passwords as CSV instead.',
    );
  }
  const file = parseDocument(text).KeePassFile?.[0];
  if (!file?.Root) {
    throw createMalformedError();
  }
  const recycleBinUuid = getText(file.Meta?.[0]?.RecycleBinUUID).trim();

  const readGroup = (group: Element, isParentDeleted: boolean): Entry[] => {
    const uuid = getText(group.UUID).trim();
    const isDeleted =
      isParentDeleted ||
      (uuid !== '' && uuid !== NIL_UUID && uuid === recycleBinUuid);
    return [
      ...(group.Entry ?? []).map(entry =>
        isDeleted ? 'deleted' : readEntry(entry),
      ),
      ...(group.Group ?? []).flatMap(child => readGroup(child, isDeleted)),
    ];
  };
  return {
    format: 'KeePass (XML)',
    entries: file.Root.flatMap(root => readGroup(root, false)),
  };
}

function parseDocument(text: string): Element {
  if (XMLValidator.validate(text) !== true) {
    throw createMalformedError();
  }
  try {
    return parser.parse(text) as Element;
  } catch {
    // The parser's message can quote the file.
    throw createMalformedError();
  }
}

function readEntry(entry: Element): Entry {
  const findValue = (key: string): Element[] | undefined =>
    entry.String?.find(field => getText(field.Key).trim() === key)?.Value;

  const password = findValue('Password');
  // Unlike `ProtectInMemory`, `Protected` marks ciphertext.
  if (password?.[0]?.['@_Protected']?.toLowerCase() === 'true') {
    throw new UnreadableExportError(
      'encrypted',
      'The passwords in this KeePass file are encrypted. In KeePass, choose File, Export, then KeePass XML (2.x).',
    );
  }
  return createEntry({
    title: getText(findValue('Title')),
    username: getText(findValue('UserName')),
    password: getText(password),
    urls: [getText(findValue('URL'))],
  });
}

function getText(elements: Element[] | undefined): string {
  return elements?.[0]?.['#text'] ?? '';
}

function createMalformedError(): UnreadableExportError {
  return new UnreadableExportError(
    'malformed',
    'This KeePass XML file is damaged or incomplete. Export it again.',
  );
}
