import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** The directory is deleted after the calling file's tests. */
export function createScratchDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'riffle-native-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function runExpo(cliArguments: string[], cwd: string) {
  await promisify(execFile)(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/expo'), cliArguments, {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
