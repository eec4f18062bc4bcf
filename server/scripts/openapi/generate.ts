import {rename, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {renderGeneratedFiles} from './generated-files.js';

for (const {url, content} of await renderGeneratedFiles()) {
  const path = fileURLToPath(url);
  // The rename is atomic, so a watcher or a concurrent run never sees half a file.
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, path);
  console.log(`Wrote ${path}`);
}
