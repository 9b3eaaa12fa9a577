import { Body, Controller, Post } from '@nestjs/common';
import type { MailSendRequest, MailTestResponse, SessionRequest, SmtpSettings } from '@riffle/contract';
import { mailSendRequestSchema, smtpSettingsSchema, tokenRefSchema } from '@riffle/contract/schemas';
import { CurrentCaller, type Caller } from '../devices/caller.ts';
import { Endpoint } from '../http/openApi.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';
import { MailService } from './mail.service.ts';

@Controller('mail')
export class MailController {
  constructor(private readonly mail: MailService) {}

  @Post('test')
  @RateLimit('mail')
  @Endpoint('Verify SMTP settings and store them', tokenRefSchema)
  async verifySettings(
    @CurrentCaller() caller: Caller,
    @Body({ schema: smtpSettingsSchema }) settings: SmtpSettings,
  ): Promise<MailTestResponse> {
    return { tokenRef: await this.mail.verifySettings(caller, settings) };
  }

  @Post('send')
  @RateLimit('mail')
  @Endpoint('Send one plain-text message, at most once for each idempotency key')
  sendMessage(
    @CurrentCaller() caller: Caller,
    @Body({ schema: mailSendRequestSchema }) request: MailSendRequest,
  ): Promise<void> {
    return this.mail.sendMessage(caller, request);
  }

  @Post('forget')
  @Endpoint('Delete stored SMTP settings')
  forgetSettings(
    @CurrentCaller() caller: Caller,
    @Body({ schema: tokenRefSchema }) request: SessionRequest,
  ): Promise<void> {
    return this.mail.forgetSettings(caller, request.tokenRef);
  }
}
