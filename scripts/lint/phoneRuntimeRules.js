const MISSING_IN_HERMES = 'Hermes does not implement this built-in.';

/** Bans what works on Node and in the preview but fails, or bloats the bundle, on a phone. */
const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    {name: 'URL', message: "React Native's URL misparses hosts; use tldts."},
    {name: '__DEV__', message: 'dev/index.js passes stand-ins as arguments.'},
    ...['TextDecoder', 'Buffer', 'structuredClone'].map(name => ({
      name,
      message: MISSING_IN_HERMES,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Array', property: 'fromAsync'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'PluralRules'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'Segmenter'},
      {object: 'AbortSignal', property: 'timeout'},
      {object: 'AbortSignal', property: 'any'},
      {object: 'crypto', property: 'randomUUID'},
      {object: 'crypto', property: 'subtle'},
    ].map(restriction => ({...restriction, message: MISSING_IN_HERMES})),
  ],
  'no-restricted-imports': [
    'error',
    {
      paths: [
        ...['lucide-react-native', 'date-fns'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Metro does not tree-shake; import the single module.',
        })),
        {
          name: '@noble/ciphers/utils.js',
          importNames: ['bytesToUtf8'],
          message: 'It needs TextDecoder; use @exodus/bytes/utf8.js.',
        },
      ],
    },
  ],
};

module.exports = {PHONE_RUNTIME_RULES};
