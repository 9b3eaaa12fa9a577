import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  SERVICE_IDS,
  SERVICES,
  type OAuthExchangeRequest,
  type OAuthStartRequest,
  type OAuthStartResponse,
  type ServiceAvailability,
  type SessionRequest,
  type SessionResponse,
  type SessionTestRequest,
} from '@riffle/contract';
import { tokenRefSchema } from '@riffle/contract/schemas';
import { array } from 'yup';
import { CurrentCaller, type Caller } from '../devices/caller.ts';
import { Endpoint } from '../http/openApi.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';
import { OAuthService } from './oauth.service.ts';
import { ServiceGateway } from './serviceGateway.ts';
import * as schemas from './session.schemas.ts';
import { SessionService } from './session.service.ts';

@Controller()
export class SessionController {
  constructor(
    private readonly sessions: SessionService,
    private readonly oauth: OAuthService,
    private readonly gateway: ServiceGateway,
  ) {}

  @Get('services')
  @Endpoint(
    'List the sync services, and the sign-in methods that work here',
    array(schemas.serviceAvailabilitySchema),
  )
  listServices(): ServiceAvailability[] {
    return SERVICE_IDS.map((id) => {
      const { name, kind, credentialFields } = SERVICES[id];
      const oauthAvailable = this.oauth.isAvailable(id);
      return { id, name, kind, available: oauthAvailable || credentialFields.length > 0, oauthAvailable };
    });
  }

  @Post('session/test')
  @RateLimit('signIn')
  @Endpoint(
    "Verify a service's credentials, store them, and return a token reference",
    schemas.sessionResponseSchema,
  )
  signIn(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.sessionTestRequestSchema }) request: SessionTestRequest,
  ): Promise<SessionResponse> {
    return this.sessions.signInWithCredentials(caller, request);
  }

  @Post('session/oauth/start')
  @RateLimit('signIn')
  @Endpoint("Return the parameters of a service's consent page", schemas.oauthStartResponseSchema)
  async startAuthorization(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.oauthStartRequestSchema }) request: OAuthStartRequest,
  ): Promise<OAuthStartResponse> {
    const location = await this.gateway.resolveLocation(caller, request.service, request.serverUrl);
    return this.oauth.startAuthorization(this.gateway.createHttp(caller, location), request);
  }

  @Post('session/oauth/exchange')
  @RateLimit('signIn')
  @Endpoint('Exchange an authorization code, and return a token reference', schemas.sessionResponseSchema)
  exchangeCode(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.oauthExchangeRequestSchema }) request: OAuthExchangeRequest,
  ): Promise<SessionResponse> {
    return this.sessions.signInWithCode(caller, request);
  }

  @Post('session/sign-out')
  @Endpoint('Delete the credentials behind a token reference')
  signOut(
    @CurrentCaller() caller: Caller,
    @Body({ schema: tokenRefSchema }) request: SessionRequest,
  ): Promise<void> {
    return this.sessions.signOut(caller, request.tokenRef);
  }
}
