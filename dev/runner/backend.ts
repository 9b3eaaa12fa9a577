// The backend process of `npm run dev`. It restarts on each build, while the stand-ins keep their state.
import { getDevDatabaseUrl } from '../server/database.ts';
import { startDevServer } from '../server/devServer.ts';
import { listLocalHosts } from '../server/hostAddresses.ts';
import { PORTS } from './ports.ts';

void startDevServer(JSON.parse(process.env.STAND_IN_CONFIG ?? ''), {
  databaseUrl: getDevDatabaseUrl(),
  port: PORTS.backend,
  allowedOrigins: listLocalHosts(PORTS.metro).map((host) => `http://${host}`),
}).then(() => console.log(`The backend is listening on port ${PORTS.backend}.`));
