import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { MailSendRequest, SmtpSettings } from '@riffle/contract';
import type { Repository } from 'typeorm';
import { CredentialStore } from '../credentials/credentialStore.ts';
import { MailDelivery } from '../database/entities.ts';
import type { Caller } from '../devices/caller.ts';
import { ApiError } from '../http/apiError.ts';
import { SmtpClient, type SmtpSession } from './smtpClient.ts';

type DeliveryKey = Pick<MailDelivery, 'deviceId' | 'idempotencyKey'>;

function assertConfirmed(delivery: MailDelivery | null): void {
  if (delivery?.isConfirmed) return;
  throw new ApiError('rejected', 'This message may already have been sent, so it was not sent again.');
}

@Injectable()
export class MailService {
  constructor(
    private readonly smtp: SmtpClient,
    private readonly credentials: CredentialStore,
    @InjectRepository(MailDelivery) private readonly deliveries: Repository<MailDelivery>,
  ) {}

  /** Stores `settings` if the server accepts them, and returns their token reference. */
  async verifySettings(caller: Caller, settings: SmtpSettings): Promise<string> {
    const session = await this.smtp.openSession(settings, caller.address);
    session.close();
    return this.credentials.createCredential(caller.deviceId, 'smtp', settings);
  }

  forgetSettings({ deviceId }: Caller, tokenRef: string): Promise<void> {
    return this.credentials.deleteCredential({ deviceId, kind: 'smtp', tokenRef });
  }

  /** Sends at most one message for each `idempotencyKey` of a device. */
  async sendMessage({ deviceId, address }: Caller, request: MailSendRequest): Promise<void> {
    const key = { deviceId, idempotencyKey: request.idempotencyKey };
    const settings = await this.credentials.readCredential<SmtpSettings>({
      deviceId,
      kind: 'smtp',
      tokenRef: request.tokenRef,
    });
    const earlierDelivery = await this.deliveries.findOneBy(key);
    if (earlierDelivery) return assertConfirmed(earlierDelivery);

    // The key is claimed only after the login, so a failure to connect leaves it free for a retry.
    const session = await this.smtp.openSession(settings, address);
    try {
      if (await this.claimKey(key)) await this.deliverMessage(session, key, request);
      else assertConfirmed(await this.deliveries.findOneBy(key));
    } finally {
      session.close();
    }
  }

  /** Returns false if a concurrent request has claimed `key`. */
  private async claimKey(key: DeliveryKey): Promise<boolean> {
    const result = await this.deliveries
      .createQueryBuilder()
      .insert()
      .values({ ...key, isConfirmed: false })
      .orIgnore()
      .returning('*')
      .execute();
    return result.raw.length > 0;
  }

  private async deliverMessage(
    session: SmtpSession,
    key: DeliveryKey,
    request: MailSendRequest,
  ): Promise<void> {
    try {
      await session.sendMessage(request);
    } catch (error) {
      // Only an explicit refusal proves that the server has not queued the message.
      if (error instanceof ApiError && error.body.upstreamStatus) await this.deliveries.delete(key);
      throw error;
    }
    await this.deliveries.update(key, { isConfirmed: true });
  }
}
