import { SERVICE_IDS, SERVICES, type SessionTestRequest } from '@riffle/contract';
import { listLanAddresses } from '../server/hostAddresses.ts';
import type { StandIns } from '../server/standIns.ts';
import { PORTS } from './ports.ts';

type Row = [label: string, value: string];

function formatLogin(credentials: SessionTestRequest): string {
  const fields = SERVICES[credentials.service].credentialFields;
  return fields.map((field) => `${field} ${credentials[field]}`).join(', ') || 'OAuth; no login to type';
}

function formatSection(title: string, rows: Row[]): string {
  return [title, ...rows.map(([label, value]) => `  ${label.padEnd(17)}${value}`)].join('\n');
}

/** Returns the addresses and test logins that `npm run dev` prints. */
export function formatSummary({ sites, services, smtp }: StandIns): string {
  const { host, port, username, password } = smtp.settings;
  const [lanAddress] = listLanAddresses();
  const addresses = formatSection('Riffle', [
    ['App', `http://localhost:${PORTS.metro}`],
    ['Backend', `http://localhost:${PORTS.backend}/docs`],
    [
      'Sample sites',
      lanAddress ? `${sites.url} (from a phone: http://${lanAddress}:${PORTS.sites})` : sites.url,
    ],
  ]);
  const logins = formatSection('Test logins', [
    ...SERVICE_IDS.map((id): Row => [SERVICES[id].name, formatLogin(services.services[id].user.credentials)]),
    ['Email (SMTP)', `host ${host}, port ${port}, no encryption, username ${username}, password ${password}`],
  ]);
  return `\n${addresses}\n\n${logins}\n`;
}
