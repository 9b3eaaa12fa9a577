import { Module } from '@nestjs/common';
import { MailController } from './mail.controller.ts';
import { MailService } from './mail.service.ts';
import { SmtpClient } from './smtpClient.ts';

@Module({ controllers: [MailController], providers: [MailService, SmtpClient] })
export class MailModule {}
