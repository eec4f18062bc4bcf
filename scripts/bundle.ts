import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const BYTECODE_LIMIT_BYTES = 6_000_000;
/** Lets the bundles be checked without a deployed server. */
const PLACEHOLDER_SERVER_URL = 'https://server.example';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform: string, bundlePath: string): void {
  const serverUrl = process.env.PORCHLIGHT_SERVER_URL ?? PLACEHOLDER_SERVER_URL;
  console.log(`Bundling ${platform} for ${serverUrl}`);
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--dev=false',
      `--platform=${platform}`,
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {...process.env, PORCHLIGHT_SERVER_URL: serverUrl},
    },
  );
}

function assertNoDevModules(bundlePath: string): void {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources.filter(source =>
    source.startsWith(path.resolve('dev') + path.sep),
  );
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  // Native release builds also pass -output-source-map, which moves debug information out of the bytecode.
  execFileSync(
    compilerPath,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  const {size} = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > BYTECODE_LIMIT_BYTES) {
    throw new Error(
      `${bytecodePath} has ${size} bytes; the limit is ${BYTECODE_LIMIT_BYTES}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  createBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, `${OUTPUT_DIRECTORY}/${platform}.hbc`);
}
