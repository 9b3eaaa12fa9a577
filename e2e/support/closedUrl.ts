import { startSampleSites } from '../../dev/sites';

/** Returns the URL of a loopback server that was started and stopped, and so refuses connections. */
export async function findClosedUrl() {
  const sites = await startSampleSites();
  await sites.close();
  return sites.url;
}
