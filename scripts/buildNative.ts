import { spawnSync } from 'node:child_process';

// Exports the release entry for iOS and Android to dist/native. Run by npm, which puts `expo` on PATH.

// The Hermes compiler's only Linux build is for x64.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
if (!canCompileBytecode) console.warn(`Exporting without Hermes bytecode on ${process.arch}.`);

const { status, error } = spawnSync(
  'expo',
  [
    ...[
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      'dist/native',
    ],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
if (error) throw error;
process.exitCode = status ?? 1;
