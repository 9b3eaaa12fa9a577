import { Inject, Injectable } from '@nestjs/common';
import { SERVICES, type ServiceId } from '@riffle/contract';
import { parseServerUrl } from '@riffle/contract/sessionSchemas';
import type { Caller } from '../devices/caller.ts';
import { ApiError } from '../http/apiError.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import { OutboundClient } from '../outbound/outboundClient.ts';
import type { Secret } from '../sync/adapter.ts';
import { ADAPTERS } from '../sync/adapters/registry.ts';
import { createAuthError } from '../sync/serviceErrors.ts';
import { ServiceHttp } from '../sync/serviceHttp.ts';

const HEADER_VALUE_PATTERN = /^[\x20-\x7e]*$/;

export interface ServiceLocation {
  service: ServiceId;
  /** `null` for the hosted service. */
  serverUrl: string | null;
}

/** Reduces a typed address to the server's origin and sub-path. */
export function locateService(service: ServiceId, typedUrl: string | undefined): ServiceLocation {
  const { credentialFields, defaultServerUrl } = SERVICES[service];
  const url = typedUrl && credentialFields.includes('serverUrl') ? parseServerUrl(typedUrl) : null;
  const hostedName = URL.parse(defaultServerUrl ?? '')?.hostname;
  if (!url || [url.hostname, `www.${url.hostname}`].includes(hostedName ?? ''))
    return { service, serverUrl: null };
  const segments = url.pathname.split('/').filter(Boolean);
  const path = segments.map((segment) => `/${segment}`).join('');
  return { service, serverUrl: url.origin + path.replace(ADAPTERS[service].pathSuffixPattern ?? '', '') };
}

/** Creates HTTP clients for sync services, behind the outbound guard. */
@Injectable()
export class ServiceGateway {
  constructor(
    private readonly outbound: OutboundClient,
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
  ) {}

  /** Like `locateService`, but selects https if an anonymous request to an http server is redirected there. */
  async resolveLocation(
    caller: Caller,
    service: ServiceId,
    typedUrl: string | undefined,
  ): Promise<ServiceLocation> {
    const location = locateService(service, typedUrl);
    if (!location.serverUrl?.startsWith('http:')) return location;
    const url = new URL(`${location.serverUrl}/`);
    const { headers } = await this.outbound.sendRequest({
      url,
      purpose: 'service',
      callerAddress: caller.address,
      followRedirects: false,
    });
    const target = URL.parse(headers.location ?? '');
    return target?.protocol === 'https:' && target.hostname === url.hostname
      ? { service, serverUrl: location.serverUrl.replace(url.origin, target.origin) }
      : location;
  }

  async resolveFeedUrl(caller: Caller, url: string): Promise<string> {
    try {
      return (await this.outbound.sendRequest({ url, purpose: 'content', callerAddress: caller.address }))
        .finalUrl;
    } catch (error) {
      if (error instanceof ApiError) return url;
      throw error;
    }
  }

  /** Without `secret`, requests are anonymous. */
  createHttp(caller: Caller, { service, serverUrl }: ServiceLocation, secret?: Secret): ServiceHttp {
    const adapter = ADAPTERS[service];
    const { name, defaultServerUrl } = SERVICES[service];
    const baseUrl =
      serverUrl ?? this.options.services?.baseUrls?.[service] ?? adapter.hostedUrl ?? defaultServerUrl;
    if (!baseUrl) throw new ApiError('invalid_request', `serverUrl: required for ${name}`);
    if (!HEADER_VALUE_PATTERN.test(secret?.token ?? '')) throw createAuthError(name);
    return new ServiceHttp({
      serviceName: name,
      baseUrl,
      headers: secret ? adapter.getAuthHeaders(secret) : {},
      rules: adapter,
      sendRequest: (request) =>
        this.outbound.sendRequest({ ...request, purpose: 'service', callerAddress: caller.address }),
    });
  }
}
