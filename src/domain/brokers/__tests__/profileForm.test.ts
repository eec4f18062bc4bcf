import {profileFormSchema, type ProfileFormValues} from '../profileForm';
import {splitFullName} from '../splitFullName';
import {suggestUsStates} from '../stateLookup';

function validateForm(values: Partial<ProfileFormValues>) {
  return profileFormSchema.validateSync({
    fullName: 'Dana Whitfield',
    city: 'Fresno',
    region: 'CA',
    phone: '',
    ...values,
  });
}

test.each([
  '4155550132',
  '(415) 555-0132',
  '415.555.0132',
  '1-415-555-0132',
  '+1 (415) 555 0132',
  ' 415/555–0132 ',
  '\u202d+1 415\u2011555\u20110132\u202c',
  '415-555-0132 ext. 12',
])('phone %j is accepted and formatted', phone => {
  expect(validateForm({phone}).phone).toBe('(415) 555-0132');
});

test.each([
  '555-0132',
  '415555013299',
  '+44 20 7946 0958',
  '015 555 0132',
  'none',
])('phone %j is refused', phone => {
  expect(() => validateForm({phone})).toThrow('10-digit US number');
});

test('a blank phone is accepted', () => {
  expect(validateForm({phone: '  '}).phone).toBe('');
});

test.each(['ny', 'N.Y.', ' new  york '])('region %j becomes NY', region => {
  expect(validateForm({region}).region).toBe('NY');
});

test.each(['', 'Ontario', 'New'])('region %j is refused', region => {
  expect(() => validateForm({region})).toThrow('Enter a US state');
});

test.each([
  ['ne', ['Nebraska', 'Nevada', 'New Hampshire', 'New Jersey']],
  ['tx', ['Texas']],
  ['Texas', []],
  ['', []],
])('the suggestions for %j are %j', (text, expectedNames) => {
  expect(suggestUsStates(text).map(({name}) => name)).toEqual(expectedNames);
});

test.each(['', '   ', 'Dana', '12 34', '.. ..'])(
  'fullName %j is refused',
  fullName => {
    expect(() => validateForm({fullName})).toThrow('first and last name');
  },
);

test.each(['', '..', '93650'])('city %j is refused', city => {
  expect(() => validateForm({city})).toThrow('city or town');
});

test('an overlong fullName is refused with the limit', () => {
  expect(() => validateForm({fullName: `Dana ${'a'.repeat(100)}`})).toThrow(
    '100 characters',
  );
});

test.each([
  [' Zoë\n O’Brien ', "Zoë O'Brien"],
  ['Ann & Bo #2 Núñez', 'Ann & Bo #2 Núñez'],
  ['𠮷田 明', '𠮷田 明'],
  ['Dana\ud800 Whitfield', 'Dana Whitfield'],
])('fullName %j is stored as %j', (fullName, expectedName) => {
  expect(validateForm({fullName}).fullName).toBe(expectedName);
});

test.each([
  ['Dana Marie Whitfield', 'Dana', 'Whitfield'],
  ['Dr. Sam Lee, Jr.', 'Sam', 'Lee'],
  ['Ana Sofía de la Cruz', 'Ana', 'de la Cruz'],
  ['Van Nguyen', 'Van', 'Nguyen'],
  ['Mary-Jo Smith-Diaz', 'Mary-Jo', 'Smith-Diaz'],
])('%s is searched as %s and %s', (fullName, first, last) => {
  expect(splitFullName(fullName)).toEqual({first, last});
});
