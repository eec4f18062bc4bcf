import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {renderGeneratedFiles} from '../scripts/openapi/generated-files.js';

test('openapi.json and the generated API types match the routes', async () => {
  for (const {url, content} of await renderGeneratedFiles()) {
    expect(
      await readFile(url, 'utf8'),
      `${url.pathname} is out of date; run "npm run openapi"`,
    ).toBe(content);
  }
});
