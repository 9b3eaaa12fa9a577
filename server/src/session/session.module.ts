import { Module } from '@nestjs/common';
import { OAuthService } from './oauth.service.ts';
import { ServiceGateway } from './serviceGateway.ts';
import { SessionController } from './session.controller.ts';
import { SessionService } from './session.service.ts';
import { SharedBackOff } from './sharedBackOff.ts';

@Module({
  controllers: [SessionController],
  providers: [OAuthService, ServiceGateway, SessionService, SharedBackOff],
  exports: [SessionService],
})
export class SessionModule {}
