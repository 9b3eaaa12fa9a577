import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Readable } from 'node:stream';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSmtpSink, type SmtpSinkOptions } from '../../dev/mail/smtpSink.ts';
import { createDeviceClient } from '../../dev/server/deviceClient.ts';
import type { ServerOptions } from '../src/index.ts';
import { createPrivateCertificate, createTrustedCertificate } from './support/certificates.ts';
import { shareTestServer, startServerForTest } from './support/testServer.ts';

const RATE_LIMITS = { rateLimits: { mail: 10_000 } };
const shared = shareTestServer(RATE_LIMITS);

async function startSink(options?: SmtpSinkOptions) {
  const sink = await startSmtpSink(options);
  onTestFinished(sink.close);
  return sink;
}

async function prepareMessage(options?: SmtpSinkOptions) {
  const sink = await startSink(options);
  const { tokenRef } = (await shared.device.post('/mail/test', sink.settings)).body;
  return {
    sink,
    message: {
      tokenRef,
      idempotencyKey: crypto.randomUUID(),
      to: 'friend@example.com',
      subject: 'Rivière',
      body: 'Text',
    },
  };
}

/** Returns the shared device, connected to a second instance on the same database. */
async function connectToOtherInstance(options: Partial<ServerOptions> = {}) {
  const { server } = await startServerForTest({
    ...RATE_LIMITS,
    ...options,
    databaseUrl: shared.server.databaseUrl,
  });
  return createDeviceClient(server.url, shared.device.token);
}

async function startTcpServer(handleConnection: (socket: Socket) => void) {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { ...(await startSink()).settings, port: (server.address() as AddressInfo).port };
}

describe('POST /mail/test', () => {
  test('stores the settings encrypted, and sends nothing', async () => {
    const { sink, message } = await prepareMessage();
    const [row] = await shared.server.query('SELECT ciphertext FROM credentials WHERE token_ref = $1', [
      message.tokenRef,
    ]);
    expect(String(row!.ciphertext)).not.toContain(sink.settings.password);
    expect(sink.messages).toEqual([]);
  });

  test('reports a wrong password', async () => {
    const { settings } = await startSink();
    expect((await shared.device.post('/mail/test', { ...settings, password: 'wrong' })).body.code).toBe(
      'auth_failed',
    );
  });

  test('accepts a server without authentication', async () => {
    const { settings } = await startSink({ serverOptions: { authOptional: true } });
    expect((await shared.device.post('/mail/test', { ...settings, username: '', password: '' })).status).toBe(
      200,
    );
  });

  test.each(['127.0.0.1', 'localhost'])('refuses %s unless it is listed as a service host', async (host) => {
    const handleConnection = vi.fn();
    const settings = await startTcpServer(handleConnection);
    const device = await connectToOtherInstance({ outboundPolicy: () => ({ service: [], content: [host] }) });
    expect((await device.post('/mail/test', { ...settings, host })).body.code).toBe('address_refused');
    expect(handleConnection).not.toHaveBeenCalled();
  });

  test.each(['tls', 'starttls'])('names a private certificate authority with %s', async (security) => {
    const serverOptions = {
      ...(await createPrivateCertificate()),
      secure: security === 'tls',
      disabledCommands: [],
    };
    const { settings } = await startSink({ serverOptions });
    expect((await shared.device.post('/mail/test', { ...settings, security })).body.code).toBe(
      'certificate_untrusted',
    );
  });

  test.each(['tls', 'starttls'])('logs in with %s if the authority is trusted', async (security) => {
    const { key, cert } = await createTrustedCertificate();
    const { settings } = await startSink({
      serverOptions: {
        key,
        cert,
        secure: security === 'tls',
        disabledCommands: [],
        allowInsecureAuth: false,
      },
    });
    expect((await shared.device.post('/mail/test', { ...settings, security })).status).toBe(200);
  });

  test('sends no password if STARTTLS is required and not offered', async () => {
    const onAuth = vi.fn();
    const { settings } = await startSink({ serverOptions: { onAuth } });
    const reply = await shared.device.post('/mail/test', { ...settings, security: 'starttls' });
    expect(reply.body.message).toBe('The SMTP server does not offer STARTTLS.');
    expect(onAuth).not.toHaveBeenCalled();
  });

  test('cuts off a silent server', async () => {
    const settings = await startTcpServer((socket) => socket.resume());
    const device = await connectToOtherInstance({ outboundTimeoutMs: 200 });
    expect((await device.post('/mail/test', settings)).body.code).toBe('timeout');
  });

  test.each(['x', '220-greeting\r\n'])('cuts off a server that repeats %j without end', async (text) => {
    const source = new Readable({ read: () => source.push(text.repeat(4096)) });
    const settings = await startTcpServer((socket) => pipeline(source, socket, () => undefined));
    expect((await shared.device.post('/mail/test', settings)).body.code).toBe('unexpected_response');
  });
});

describe('POST /mail/send', () => {
  test('delivers the message', async () => {
    const { sink, message } = await prepareMessage();
    expect((await shared.device.post('/mail/send', { ...message, body: 'Première\n.\nligne' })).status).toBe(
      204,
    );
    expect(sink.messages).toEqual([
      {
        from: 'reader@example.com',
        recipients: ['friend@example.com'],
        subject: 'Rivière',
        text: 'Première\n.\nligne',
      },
    ]);
  });

  test('keeps a line break in the subject from starting a header', async () => {
    const { sink, message } = await prepareMessage();
    await shared.device.post('/mail/send', { ...message, subject: 'Title\r\nBcc: other@example.com' });
    expect(sink.messages).toMatchObject([
      { recipients: ['friend@example.com'], subject: 'Title Bcc: other@example.com' },
    ]);
  });

  test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the recipient %j',
    async (to) => {
      const { message } = await prepareMessage();
      expect((await shared.device.post('/mail/send', { ...message, to })).body.code).toBe('invalid_request');
    },
  );

  test('applies the current allow list to stored settings', async () => {
    const { message } = await prepareMessage();
    const device = await connectToOtherInstance({ outboundPolicy: undefined });
    expect((await device.post('/mail/send', message)).body.code).toBe('address_refused');
  });

  test('confirms a repeated request without sending again', async () => {
    const { sink, message } = await prepareMessage();
    await shared.device.post('/mail/send', message);
    expect((await shared.device.post('/mail/send', message)).status).toBe(204);
    expect(sink.messages).toHaveLength(1);
  });

  test('sends once for concurrent requests to two instances', async () => {
    const { sink, message } = await prepareMessage();
    const other = await connectToOtherInstance();
    await Promise.all(
      [shared.device, other, shared.device, other].map((device) => device.post('/mail/send', message)),
    );
    expect(sink.messages).toHaveLength(1);
  });

  test("does not send again after the SMTP server's reply was lost", async () => {
    const { sink, message } = await prepareMessage({ onMessage: () => sink.dropConnections() });
    expect((await shared.device.post('/mail/send', message)).body.code).toBe('connection_failed');
    expect((await shared.device.post('/mail/send', message)).body).toEqual({
      code: 'rejected',
      message: expect.stringContaining('may already have been sent'),
    });
    expect(sink.messages).toHaveLength(1);
  });

  test('allows a retry after an explicit refusal', async () => {
    const onMessage = vi
      .fn()
      .mockRejectedValueOnce(Object.assign(new Error('Try later'), { responseCode: 451 }));
    const { message } = await prepareMessage({ onMessage });
    expect((await shared.device.post('/mail/send', message)).body).toMatchObject({
      code: 'upstream_error',
      upstreamStatus: 451,
    });
    expect((await shared.device.post('/mail/send', message)).status).toBe(204);
  });
});

describe('a token reference', () => {
  test('is unknown to another device', async () => {
    const { message } = await prepareMessage();
    const other = await shared.server.registerDevice();
    expect(await other.post('/mail/send', message)).toMatchObject({
      status: 401,
      body: { code: 'token_ref_unknown' },
    });
  });

  test('cannot be forgotten by another device', async () => {
    const { message } = await prepareMessage();
    await (await shared.server.registerDevice()).post('/mail/forget', message);
    expect((await shared.device.post('/mail/send', message)).status).toBe(204);
  });

  test('is unknown once forgotten', async () => {
    const { message } = await prepareMessage();
    expect((await shared.device.post('/mail/forget', message)).status).toBe(204);
    expect((await shared.device.post('/mail/send', message)).body.code).toBe('token_ref_unknown');
  });
});
