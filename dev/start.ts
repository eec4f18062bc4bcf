import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import concurrently from 'concurrently';

// npm runs scripts from the repository root, so the paths below are relative to it.
const {env} = process;
const serverPort = env.SERVER_PORT || env.PORT || '3000';
const mockPort = env.MOCK_PORT || '4010';
const metroPort = env.METRO_PORT || '8081';
const previewPort = env.PREVIEW_PORT || '5173';

function checkServerPackages(): void {
  if (!existsSync('server/node_modules')) {
    console.error(
      'The server\'s packages are missing. Run "npm ci --prefix server" first.',
    );
    process.exit(1);
  }
}

/** The script prints the reason when the database is unreachable. */
function createDatabase(): void {
  const {status} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/create-database.ts'],
    {cwd: 'server', stdio: 'inherit'},
  );
  if (status !== 0) {
    process.exit(1);
  }
}

function printAddresses(): void {
  console.log(`
  Preview      http://127.0.0.1:${previewPort}
  Server       http://127.0.0.1:${serverPort}
  Mock server  http://127.0.0.1:${mockPort}
  Metro        http://127.0.0.1:${metroPort}

  Sample addresses: sample@example.test (3 breaches), many@example.test (25).
  Press Ctrl-C to stop.
`);
}

/** One failure stops all. Metro exits with status 0 when the project already has one running. */
function startProcesses(): Promise<unknown> {
  const ports = {
    SERVER_PORT: serverPort,
    MOCK_PORT: mockPort,
    PREVIEW_PORT: previewPort,
  };
  return concurrently(
    [
      {name: 'mock', command: 'tsx dev/mock-server/main.ts', env: ports},
      {
        name: 'server',
        command: 'npm run --silent dev --prefix server',
        env: {...ports, PORT: serverPort, HOST: '127.0.0.1'},
      },
      {
        name: 'metro',
        command: `react-native start --host 127.0.0.1 --port ${metroPort} --no-interactive`,
      },
      {
        name: 'preview',
        command: 'vite --config dev/preview/vite.config.mjs',
        env: ports,
      },
    ],
    {
      killOthersOn: ['failure'],
      padPrefix: true,
      prefixColors: ['auto'],
    },
  ).result;
}

checkServerPackages();
createDatabase();
printAddresses();
startProcesses().catch(() => {
  process.exitCode = 1;
});
