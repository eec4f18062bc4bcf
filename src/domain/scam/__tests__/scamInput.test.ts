import {
  createMime,
  DECODED_EMAIL,
  EMAIL_FORMS,
  encodeBase64,
} from '../../email-decoding/__tests__/emailForms';
import {prepareScamInput} from '../scamInput';

const BASE64_HEADER = 'Content-Transfer-Encoding: base64';

test('raw MIME in the text input is decoded as an email', async () => {
  expect(await prepareScamInput('text', EMAIL_FORMS['base64 HTML'])).toEqual({
    status: 'ready',
    inputType: 'email',
    maskedText: DECODED_EMAIL,
  });
});

test('a secret inside an encoded body is masked', async () => {
  const source = createMime(BASE64_HEADER, encodeBase64('Your code is 482913'));
  expect(await prepareScamInput('email', source)).toMatchObject({
    maskedText: expect.stringMatching(/code is ••••••$/),
  });
});

test('the length limit applies after decoding', async () => {
  const source = createMime(
    'Content-Type: text/html',
    `<style>${'p {} '.repeat(20_000)}</style>Hello`,
  );
  expect(await prepareScamInput('email', source)).toMatchObject({
    status: 'ready',
  });
});

test('an email that is only a picture is refused, not judged by its headers', async () => {
  const source = createMime('Content-Type: text/html', '<img src="cid:1">');
  expect(await prepareScamInput('email', source)).toEqual({
    status: 'invalid',
    message: expect.stringContaining('no text we can read'),
  });
});

test('an email past a parser limit is refused', async () => {
  const source = createMime('Content-Type: text/html', '<b>a'.repeat(20_001));
  expect(await prepareScamInput('email', source)).toEqual({
    status: 'invalid',
    message: expect.stringContaining("couldn't read this email"),
  });
});
