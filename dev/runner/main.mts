// The entry point of `npm run dev`, which puts `tsc` and `expo` on PATH.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DatabaseConnectionError } from '@riffle/server';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../server/database.ts';
import { startStandIns } from '../server/standIns.ts';
import { assertPortsFree, PORTS } from './ports.ts';
import { formatSummary } from './summary.ts';

function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

await createDatabaseIfMissing(getDevDatabaseUrl()).catch((error: unknown) =>
  exitWithError(new DatabaseConnectionError(error)),
);
await assertPortsFree().catch(exitWithError);

const standIns = await startStandIns({
  // A phone's Local account fetches the sample sites itself.
  sites: { port: PORTS.sites, host: '0.0.0.0' },
  services: { port: PORTS.services },
  smtp: {
    port: PORTS.smtp,
    onMessage: ({ recipients, subject, text }) =>
      console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text}\n`),
  },
});
console.log(formatSummary(standIns));

// The Expo variables keep its CLI from using the internet.
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
  STAND_IN_CONFIG: JSON.stringify(standIns.config),
};
const backendArguments = ['--watch', '--watch-preserve-output', '--import', 'tsx', 'dev/runner/backend.ts'];
const children = [
  spawn('tsc', ['--build', 'server', '--watch', '--preserveWatchOutput'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, backendArguments, { env, stdio: ['ignore', 'inherit', 'inherit'] }),
  // Metro gets the terminal's input, for its keyboard commands.
  spawn('expo', ['start', 'dev', '--dev-client', '--port', `${PORTS.metro}`], { env, stdio: 'inherit' }),
];

const exits = children.map((child) => once(child, 'exit'));
const interruption = new Promise((resolve) =>
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
);
try {
  await Promise.race([interruption, ...exits]);
  process.exitCode = children.find((child) => child.exitCode)?.exitCode ?? 0;
} finally {
  for (const child of children) child.kill();
  await Promise.allSettled([...exits, standIns.close()]);
}
