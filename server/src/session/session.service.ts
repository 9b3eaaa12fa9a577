import { Injectable } from '@nestjs/common';
import {
  SERVICES,
  type OAuthExchangeRequest,
  type SessionResponse,
  type SessionTestRequest,
} from '@riffle/contract';
import { CredentialStore, type CredentialKey } from '../credentials/credentialStore.ts';
import type { Caller } from '../devices/caller.ts';
import type { Secret } from '../sync/adapter.ts';
import { ADAPTERS } from '../sync/adapters/registry.ts';
import type { Connection, ConnectionRunner } from '../sync/engine/connection.ts';
import {
  createAuthError,
  createFormatError,
  hasErrorCode,
  hasUpstreamStatus,
} from '../sync/serviceErrors.ts';
import type { ServiceHttp } from '../sync/serviceHttp.ts';
import { OAuthService } from './oauth.service.ts';
import { ServiceGateway, type ServiceLocation } from './serviceGateway.ts';
import { SharedBackOff } from './sharedBackOff.ts';

interface StoredSession extends ServiceLocation {
  secret: Secret;
  userId: string;
}

function toCredentialKey({ deviceId }: Caller, tokenRef: string): CredentialKey {
  return { deviceId, kind: 'service', tokenRef };
}

@Injectable()
export class SessionService {
  constructor(
    private readonly credentials: CredentialStore,
    private readonly gateway: ServiceGateway,
    private readonly oauth: OAuthService,
    private readonly backOff: SharedBackOff,
  ) {}

  async signInWithCredentials(caller: Caller, request: SessionTestRequest): Promise<SessionResponse> {
    const { service, serverUrl, apiToken, ...login } = request;
    const { logIn, hasExpiringLogin } = ADAPTERS[service];
    const location = await this.gateway.resolveLocation(caller, service, serverUrl);
    return this.createSession(caller, location, async (http) => {
      if (!logIn) return { ...login, token: apiToken };
      const token = await logIn(http, login);
      return hasExpiringLogin ? { ...login, token } : { username: login.username, token };
    });
  }

  async signInWithCode(caller: Caller, request: OAuthExchangeRequest): Promise<SessionResponse> {
    const location = await this.gateway.resolveLocation(caller, request.service, request.serverUrl);
    return this.createSession(caller, location, (http) => this.oauth.exchangeCode(http, request));
  }

  signOut(caller: Caller, tokenRef: string): Promise<void> {
    return this.credentials.deleteCredential(toCredentialKey(caller, tokenRef));
  }

  /** The returned runner renews the token at most once, however often it is called. */
  async openSession(caller: Caller, tokenRef: string): Promise<ConnectionRunner> {
    const key = toCredentialKey(caller, tokenRef);
    const session = await this.credentials.readCredential<StoredSession>(key);
    let connection = this.connect(caller, session);
    let isRenewed = false;
    return (action) =>
      this.backOff.runUnlessPaused(session, async () => {
        try {
          return await action(connection);
        } catch (error) {
          if (isRenewed || !hasErrorCode(error, 'auth_failed')) throw error;
          isRenewed = true;
          connection = this.connect(caller, await this.renewSession(caller, key, session));
          return action(connection);
        }
      });
  }

  private createSession(
    caller: Caller,
    location: ServiceLocation,
    obtainSecret: (http: ServiceHttp) => Promise<Secret>,
  ): Promise<SessionResponse> {
    return this.backOff.runUnlessPaused(location, async () => {
      try {
        const secret = await obtainSecret(this.gateway.createHttp(caller, location));
        const identity = await this.connect(caller, { ...location, secret, userId: '' }).client.getIdentity();
        const session: StoredSession = { ...location, secret, userId: identity.userId };
        const tokenRef = await this.credentials.createCredential(caller.deviceId, 'service', session);
        return { tokenRef, serverUrl: location.serverUrl, ...identity };
      } catch (error) {
        // A server without the sign-in route runs some other software.
        throw hasUpstreamStatus(error, 404, 405) ? createFormatError(SERVICES[location.service].name) : error;
      }
    });
  }

  private async renewSession(
    caller: Caller,
    key: CredentialKey,
    expired: StoredSession,
  ): Promise<StoredSession> {
    const { service, secret } = expired;
    const { refreshToken } = secret;
    const http = this.gateway.createHttp(caller, expired);
    if (refreshToken && expired.serverUrl === null) {
      // A refresh token may work only once, so it is spent under the row lock. Only hosted services issue one.
      return this.credentials.updateCredential<StoredSession>(key, async (current) =>
        current.secret.token === secret.token
          ? { ...current, secret: await this.oauth.refreshTokens(http, service, refreshToken) }
          : current,
      );
    }
    const { logIn, hasExpiringLogin } = ADAPTERS[service];
    if (!logIn || !hasExpiringLogin) throw createAuthError(http.serviceName);
    // A login runs outside the lock, so that a slow self-hosted server holds no database connection.
    const token = await logIn(http, secret);
    return this.credentials.updateCredential(key, async () => ({ ...expired, secret: { ...secret, token } }));
  }

  private connect(caller: Caller, session: StoredSession): Connection {
    const { service, serverUrl, secret, userId } = session;
    const adapter = ADAPTERS[service];
    const http = this.gateway.createHttp(caller, session, secret);
    const client = adapter.createClient(http, session);
    return {
      service: SERVICES[service],
      adapter,
      client,
      http,
      accountKey: `${service} ${serverUrl} ${userId}`,
      resolveFeedUrl: (feedUrl) => this.gateway.resolveFeedUrl(caller, feedUrl),
    };
  }
}
