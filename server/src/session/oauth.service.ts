import { Inject, Injectable } from '@nestjs/common';
import {
  SERVICES,
  type OAuthExchangeRequest,
  type OAuthStartRequest,
  type OAuthStartResponse,
  type ServiceId,
} from '@riffle/contract';
import { ApiError } from '../http/apiError.ts';
import { SERVER_OPTIONS, type OAuthClient, type ServerOptions } from '../options.ts';
import type { OAuthProfile, Secret } from '../sync/adapter.ts';
import { ADAPTERS } from '../sync/adapters/registry.ts';
import { requestTokens } from '../sync/adapters/shared/authentication.ts';
import type { Params, ServiceHttp } from '../sync/serviceHttp.ts';

/** The backend's part of the authorization-code flow. Client secrets never leave it. */
@Injectable()
export class OAuthService {
  constructor(@Inject(SERVER_OPTIONS) private readonly options: ServerOptions) {}

  isAvailable(service: ServiceId): boolean {
    const { oauth } = SERVICES[service];
    return (
      oauth === 'dynamicClient' || (oauth === 'operatorClient' && this.findClient(service) !== undefined)
    );
  }

  async startAuthorization(
    http: ServiceHttp,
    { service, redirectUri }: OAuthStartRequest,
  ): Promise<OAuthStartResponse> {
    const { authorizationPath, scopes, registerClient } = this.requireProfile(service);
    const websiteUrl = this.options.services?.websiteUrl ?? http.baseUrl;
    const clientId =
      (await registerClient?.(http, redirectUri, websiteUrl)) ?? this.findClient(service)?.clientId ?? '';
    return {
      authorizationEndpoint: http.baseUrl + authorizationPath,
      clientId,
      scopes,
      usePkce: registerClient !== undefined,
    };
  }

  exchangeCode(
    http: ServiceHttp,
    { service, code, codeVerifier, redirectUri }: OAuthExchangeRequest,
  ): Promise<Secret> {
    return this.requestGrant(http, service, {
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
  }

  async refreshTokens(http: ServiceHttp, service: ServiceId, refreshToken: string): Promise<Secret> {
    const secret = await this.requestGrant(http, service, {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    return { ...secret, refreshToken: secret.refreshToken ?? refreshToken };
  }

  private requestGrant(http: ServiceHttp, service: ServiceId, grant: Params): Promise<Secret> {
    const client = this.findClient(service);
    const form = { ...grant, client_id: client?.clientId, client_secret: client?.clientSecret };
    return requestTokens(http, this.requireProfile(service).tokenPath, form);
  }

  private findClient(service: ServiceId): OAuthClient | undefined {
    return this.options.services?.oauthClients?.[service];
  }

  private requireProfile(service: ServiceId): OAuthProfile {
    const profile = ADAPTERS[service].oauth;
    if (profile && this.isAvailable(service)) return profile;
    throw new ApiError(
      'service_not_configured',
      `This backend has no OAuth client for ${SERVICES[service].name}.`,
    );
  }
}
