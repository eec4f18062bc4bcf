module.exports = api => {
  const serverUrl = process.env.PORCHLIGHT_SERVER_URL;
  if (api.env('production') && !serverUrl?.startsWith('https://')) {
    throw new Error(
      `A release bundle needs an https:// address in PORCHLIGHT_SERVER_URL; got ${serverUrl}`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      // htmlparser2 uses `export * as`, which React Native's preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      [
        'transform-inline-environment-variables',
        {include: ['PORCHLIGHT_SERVER_URL', 'PORCHLIGHT_DEV_HOST']},
      ],
    ],
  };
};
