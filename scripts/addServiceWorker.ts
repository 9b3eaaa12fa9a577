import { hash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// Usage: addServiceWorker.ts <exportDirectory>. Makes a web export start offline.
// Only an export registers the worker, so Metro's dev server is never cached.

const REGISTER_SCRIPT_NAME = 'register-service-worker.js';
const sourceDirectory = path.join(__dirname, 'serviceWorker');

/** Returns each file's path from `directory`, in URL form. */
function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .map((filePath) => `/${filePath.replaceAll(path.sep, '/')}`)
    .sort();
}

/** Returns the first path segment of each route, without route groups or file extensions. */
function listRouteSegments(): string[] {
  const segments = listFiles(path.join(__dirname, '../app')).map(
    (filePath) => filePath.replace(/\/\(.+?\)/g, '').split(/[/.]/)[1] ?? '',
  );
  return [...new Set(['', ...segments])];
}

function addServiceWorker(exportDirectory: string): void {
  const pagePath = path.join(exportDirectory, 'index.html');
  const scriptTag = `<script src="/${REGISTER_SCRIPT_NAME}" async></script>`;
  writeFileSync(pagePath, readFileSync(pagePath, 'utf8').replace('</head>', `${scriptTag}</head>`));
  copyFileSync(path.join(sourceDirectory, 'register.js'), path.join(exportDirectory, REGISTER_SCRIPT_NAME));

  const integrityByPath = Object.fromEntries(
    listFiles(exportDirectory).map((filePath) => [
      filePath,
      `sha256-${hash('sha256', readFileSync(path.join(exportDirectory, filePath)), 'base64')}`,
    ]),
  );
  const release = {
    id: hash('sha256', JSON.stringify(integrityByPath)),
    integrityByPath,
    routeSegments: listRouteSegments(),
  };
  const workerSource = readFileSync(path.join(sourceDirectory, 'worker.js'), 'utf8');
  writeFileSync(
    path.join(exportDirectory, 'service-worker.js'),
    `const RELEASE = ${JSON.stringify(release)};\n${workerSource}`,
  );
}

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('The exportDirectory argument is required.');
addServiceWorker(path.resolve(exportDirectory));
