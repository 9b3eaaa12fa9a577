import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { SmtpSettings } from '@riffle/contract';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

const LOGIN = { username: 'reader', password: 'riffle-mail' };

export interface ReceivedMessage {
  /** The envelope's recipients. */
  recipients: string[];
  from: string;
  subject: string;
  text: string;
}

export interface SmtpSinkOptions {
  port?: number;
  /** The sender gets its reply after this returns; an error makes the reply a refusal. */
  onMessage?: (message: ReceivedMessage) => void | Promise<void>;
  serverOptions?: SMTPServerOptions;
}

export interface SmtpSink {
  /** What to enter in Settings → Email. */
  settings: SmtpSettings;
  messages: ReceivedMessage[];
  /** Ends every open connection without a reply. */
  dropConnections: () => void;
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps each message and delivers none. */
export async function startSmtpSink({
  port = 0,
  onMessage,
  serverOptions,
}: SmtpSinkOptions = {}): Promise<SmtpSink> {
  const messages: ReceivedMessage[] = [];
  const receiveMessage = async (stream: NodeJS.ReadableStream, recipients: string[]): Promise<void> => {
    const { from, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const message = { recipients, from: from?.address ?? '', subject, text: text.trimEnd() };
    messages.push(message);
    await onMessage?.(message);
  };

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, callback) => {
      if (username === LOGIN.username && password === LOGIN.password) callback(null, { user: username });
      else callback(new Error('Invalid username or password'));
    },
    onData: (stream, { envelope }, callback) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receiveMessage(stream, recipients).then(() => callback(), callback);
    },
    ...serverOptions,
  });
  // smtp-server emits a client's disconnect or failed handshake as an error. A failure to listen rejects below.
  server.on('error', () => undefined);
  const listener = server.listen(port, '127.0.0.1');
  const sockets: Socket[] = [];
  listener.on('connection', (socket) => sockets.push(socket));
  await once(listener, 'listening');

  return {
    settings: {
      ...LOGIN,
      host: '127.0.0.1',
      port: (listener.address() as AddressInfo).port,
      security: 'none',
      fromAddress: 'reader@example.com',
    },
    messages,
    dropConnections: () => sockets.splice(0).forEach((socket) => socket.destroy()),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
