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

test.each([
  'https://nam02.safelinks.protection.outlook.com/?url=https%3A%2F%2Fpay.example%2Flogin%3Ft%3Dabc&data=05',
  'https://www.google.com/url?q=https://pay.example/login?t%3Dabc&sa=D',
  'https://l.facebook.com/l.php?u=https%3A%2F%2Fpay.example%2Flogin%3Ft%3Dabc',
])('the redirect %s is sent as its masked destination', async link => {
  expect(await prepareScamInput('text', `Open ${link} today`)).toMatchObject({
    maskedText: 'Open https://pay.example/login?t=••• today',
  });
});

test.each([
  [
    'an unknown host',
    'https://pay.example/url?q=https://paypal.com',
    'https://pay.example/url?q=•••',
  ],
  [
    'two destinations',
    'https://google.com/url?q=https://paypal.com&url=https://pay.example',
    'https://google.com/url?q=•••&url=•••',
  ],
  [
    'an invalid encoding',
    'https://google.com/url?q=https://pay.example/%E0',
    'https://google.com/url?q=•••',
  ],
])('a redirect with %s is not unwrapped', async (_name, link, maskedText) => {
  expect(await prepareScamInput('text', link)).toMatchObject({maskedText});
});
