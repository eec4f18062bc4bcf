import {DEFAULT_MOCK_PORT, startMockServer} from './startMockServer';

startMockServer({
  port: Number(process.env.MOCK_PORT || DEFAULT_MOCK_PORT),
  cataloguePath: process.env.MOCK_CATALOGUE_PATH,
}).then(
  ({url}) => console.log(`Mock server listening on ${url}`),
  (error: Error) => {
    console.error(`Cannot start the mock server (MOCK_PORT): ${error.message}`);
    process.exitCode = 1;
  },
);
