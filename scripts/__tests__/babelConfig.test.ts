import {afterEach, expect, test, vi} from 'vitest';
import createBabelConfig from '../../babel.config.js';

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, 'http://server.example'])(
  'a release bundle refuses the server address %s',
  serverUrl => {
    vi.stubEnv('PORCHLIGHT_SERVER_URL', serverUrl);

    expect(() =>
      createBabelConfig({env: name => name === 'production'}),
    ).toThrow('PORCHLIGHT_SERVER_URL');
  },
);
