import {describe, expect, it} from 'vitest';
import {deriveChannel} from '../channel';
import {
  formatPairingCode,
  generatePairingCode,
  parsePairingCode,
} from '../pairingCode';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE = 'HRX4-JSAV-6GSS-G305-QZ51-VGDF';

describe('pairing code', () => {
  it('is generated as six groups of four characters that parse', () => {
    const code = generatePairingCode();

    expect(code).toMatch(/^([0-9A-Z]{4}-){5}[0-9A-Z]{4}$/);
    expect(parsePairingCode(code)).toMatchObject({isValid: true, code});
  });

  it('differs each time', () => {
    expect(generatePairingCode()).not.toBe(generatePairingCode());
  });

  it.each([
    ['lower case', CODE.toLowerCase()],
    ['spaces', ` ${CODE.replaceAll('-', '  ')}\n`],
    ['no separators', CODE.replaceAll('-', '')],
    ['O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ])('is accepted with %s', (_variant, input) => {
    expect(parsePairingCode(input)).toMatchObject({isValid: true, code: CODE});
  });

  it.each([
    ['length', CODE.slice(0, -1)],
    ['length', ''],
    ['character', `U${CODE.slice(1)}`],
    ['checksum', `Z${CODE.slice(1)}`],
  ])('reports the %s problem of "%s"', (problem, input) => {
    expect(parsePairingCode(input)).toEqual({isValid: false, problem});
  });

  it('is rejected after any single-character substitution', () => {
    const characters = [...CODE.replaceAll('-', '')];
    const mistypedCodes = characters.flatMap((original, index) =>
      [...ALPHABET.replace(original, '')].map(replacement =>
        characters.with(index, replacement).join(''),
      ),
    );

    expect(mistypedCodes).toHaveLength(24 * 31);
    expect(
      mistypedCodes.filter(code => parsePairingCode(code).isValid),
    ).toEqual([]);
  });

  it('is formatted while incomplete', () => {
    expect(formatPairingCode('ab cde')).toBe('ABCD-E');
  });
});

describe('deriveChannel', () => {
  it('gives both devices the same keys and opposite directions', () => {
    const phone = deriveChannel(CODE, 'phone');

    expect(deriveChannel(CODE.toLowerCase(), 'desktop')).toEqual({
      ...phone,
      inbound: phone.outbound,
      outbound: phone.inbound,
    });
  });

  it('derives a credential that differs from the encryption key', () => {
    const {credential, encryptionKey} = deriveChannel(CODE, 'phone');

    expect(credential).not.toBe(Buffer.from(encryptionKey).toString('hex'));
  });

  it('throws for a mistyped code', () => {
    expect(() => deriveChannel(`Z${CODE.slice(1)}`, 'phone')).toThrow(
      'pairingCode failed the checksum check',
    );
  });
});
