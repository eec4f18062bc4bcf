import {execFileSync} from 'node:child_process';

const SCRIPT = `
  import {analyzeMessage} from './server/src/scam/engine/analyze-message.ts';
  console.log(JSON.stringify(analyzeMessage(process.argv[1])));
`;

/** Runs the server's engine in a child process, because Jest cannot load its ES modules. */
export function runScamEngine(text: string): unknown {
  const nodeArguments = [
    '--import=tsx',
    '--input-type=module',
    '--eval',
    SCRIPT,
    '--',
    text,
  ];
  return JSON.parse(
    execFileSync(process.execPath, nodeArguments, {encoding: 'utf8'}),
  );
}
