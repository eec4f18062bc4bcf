import {createMime, DECODED_EMAIL, EMAIL_FORMS} from './emailForms';

jest.mock('react-native/Libraries/Blob/NativeBlobModule', () => ({
  __esModule: true,
  default: {createFromParts: jest.fn()},
}));

const MISSING_GLOBALS = [
  'TextDecoder',
  'ReadableStream',
  'TransformStream',
  'Buffer',
  'structuredClone',
];
const GB2312_EMAIL = createMime(
  'Content-Type: text/plain; charset=gb2312\nContent-Transfer-Encoding: quoted-printable',
  '=C4=E3=BA=C3',
);
// eslint-disable-next-line @react-native/no-deep-imports -- The class has no top-level export.
const PhoneBlob = require('react-native/Libraries/Blob/Blob').default;
const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);

/** Loads the decoder with React Native's Blob and without the built-ins that Hermes lacks. */
function loadDecoder(): typeof import('../decodeEmail') &
  typeof import('../email') {
  for (const name of MISSING_GLOBALS) {
    Object.defineProperty(globalThis, name, {value: undefined, writable: true});
  }
  Object.assign(globalThis, {Blob: PhoneBlob});
  jest.resetModules();
  return {...require('../decodeEmail'), ...require('../email')};
}

afterEach(() => {
  for (const name of [...MISSING_GLOBALS, 'Blob']) {
    Object.defineProperty(globalThis, name, originalDescriptors[name]!);
  }
});

test("React Native's Blob rejects the binary parts that the MIME parser passes", () => {
  expect(() => new PhoneBlob([new Uint8Array(1)])).toThrow('not supported');
});

test.each(Object.entries(EMAIL_FORMS))(
  "decodes %s with a phone's globals",
  async (_form, source) => {
    const {decodeEmail, formatEmail} = loadDecoder();
    expect(formatEmail(await decodeEmail(source))).toBe(DECODED_EMAIL);
  },
);

test("decodes a multi-byte charset with a phone's globals", async () => {
  const {body} = await loadDecoder().decodeEmail(GB2312_EMAIL);
  expect(body.trim()).toBe('你好');
});

test("text Blobs remain React Native's own", () => {
  loadDecoder();
  expect(new Blob(['text'])).toBeInstanceOf(PhoneBlob);
});
