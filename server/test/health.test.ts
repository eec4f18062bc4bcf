import {expect, test} from 'vitest';
import {createTestHarness} from './support/test-harness.js';

const harness = createTestHarness();

test('GET /health returns 200 when the database answers', async () => {
  const {http} = await harness.startApplication();

  const response = await http.get('/health');

  expect(response.status).toBe(200);
  expect(response.body).toEqual({status: 'ok'});
});
