import type { ServiceOptions } from '@riffle/server';
import { startSmtpSink, type SmtpSink, type SmtpSinkOptions } from '../mail/smtpSink.ts';
import { startStandInServices, type StandInServices } from '../services/index.ts';
import { startSampleSites, type SampleSites, type SampleSitesOptions } from '../sites/index.ts';
import { listLocalHosts } from './hostAddresses.ts';

interface StandInOptions {
  sites?: SampleSitesOptions;
  services?: { port: number };
  smtp?: SmtpSinkOptions;
}

/** What a backend needs to reach the stand-ins; plain JSON, so that it can be passed to another process. */
export interface StandInConfig {
  /** Outbound allow list entries. */
  hosts: string[];
  services: ServiceOptions;
}

export interface StandIns {
  sites: SampleSites;
  services: StandInServices;
  smtp: SmtpSink;
  config: StandInConfig;
  close: () => Promise<void>;
}

export async function startStandIns(options: StandInOptions = {}): Promise<StandIns> {
  const sites = await startSampleSites(options.sites);
  const services = await startStandInServices({ ...options.services, sampleFeeds: sites.feeds });
  const smtp = await startSmtpSink(options.smtp);
  const ports = [new URL(sites.url).port, new URL(services.url).port, smtp.settings.port];
  return {
    sites,
    services,
    smtp,
    config: { hosts: ports.flatMap(listLocalHosts), services: services.serviceOptions },
    close: async () => {
      await Promise.all([sites.close(), services.close(), smtp.close()]);
    },
  };
}
