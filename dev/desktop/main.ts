import {join} from 'node:path';
import {runCompanion} from '../../desktop/launcher/runCompanion';
import {DEFAULT_MOCK_PORT} from '../mock-server/startMockServer';

const DEV_SERVER_URL = 'http://127.0.0.1:3000';
const MOCK_SERVER_URL = `http://127.0.0.1:${DEFAULT_MOCK_PORT}`;

console.log(
  'Results are samples. `npm run dev` starts the servers that this companion uses.\n' +
    `Exports to try: ${join(__dirname, 'samples')}`,
);

runCompanion({
  installName: 'porchlight-dev',
  serverUrl: process.env.PORCHLIGHT_SERVER_URL || DEV_SERVER_URL,
  rangeUrl: process.env.PASSWORD_RANGE_URL || MOCK_SERVER_URL,
  isSample: true,
});
