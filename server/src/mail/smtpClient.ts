import { once } from 'node:events';
import { domainToASCII } from 'node:url';
import { promisify } from 'node:util';
import { Inject, Injectable } from '@nestjs/common';
import type { SmtpSettings } from '@riffle/contract';
import MailComposer from 'nodemailer/lib/mail-composer';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import { ApiError } from '../http/apiError.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import { OutboundGuard } from '../outbound/outboundGuard.ts';
import { toSmtpError } from './smtpErrors.ts';

const SESSION_TIMEOUT_MS = 20_000;

export interface SmtpSession {
  sendMessage: (message: { to: string; subject: string; body: string }) => Promise<void>;
  close: () => void;
}

@Injectable()
export class SmtpClient {
  constructor(
    private readonly guard: OutboundGuard,
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
  ) {}

  /** Connects and logs in. Sending is a separate step, so a caller knows which failures can follow a delivery. */
  async openSession(settings: SmtpSettings, callerAddress: string): Promise<SmtpSession> {
    const { port, security, username, password, fromAddress } = settings;
    // domainToASCII returns an empty string for an IPv6 address.
    const hostname = domainToASCII(settings.host) || settings.host;
    const socket = this.guard.openSocket({ purpose: 'service', callerAddress, hostname, port });
    const connection = new SMTPConnection({
      connection: socket,
      host: hostname,
      port,
      secure: security === 'tls',
      requireTLS: security === 'starttls',
      ignoreTLS: security === 'none',
    });

    let timer: NodeJS.Timeout | undefined;
    const failure = new Promise<never>((_resolve, reject) => {
      const timeoutMs = Math.min(SESSION_TIMEOUT_MS, this.options.outboundTimeoutMs ?? Infinity);
      timer = setTimeout(
        () => reject(new ApiError('timeout', 'The SMTP server did not answer in time.')),
        timeoutMs,
      );
      socket.on('error', reject);
      connection.on('error', reject);
    });
    const close = (): void => {
      clearTimeout(timer);
      connection.close();
      socket.destroy();
    };
    const awaitStep = async (step: Promise<unknown>): Promise<void> => {
      try {
        await Promise.race([step, failure]);
      } catch (error) {
        close();
        throw toSmtpError(error);
      }
    };

    await awaitStep(once(socket, 'connect'));
    await awaitStep(promisify(connection.connect.bind(connection))());
    if (username)
      await awaitStep(promisify(connection.login.bind(connection))({ user: username, pass: password }));

    return {
      close,
      sendMessage: ({ to, subject, body }) => {
        // MailComposer encodes each header and replaces its line breaks with spaces.
        const message = new MailComposer({ from: fromAddress, to, subject, text: body }).compile();
        return awaitStep(
          promisify(connection.send.bind(connection))(message.getEnvelope(), message.createReadStream()),
        );
      },
    };
  }
}
