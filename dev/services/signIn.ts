import { randomUUID } from 'node:crypto';
import { SERVICES, type OAuthStartResponse, type SessionResponse } from '@riffle/contract';
import type { DeviceClient } from '../server/deviceClient.ts';
import { computeCodeChallenge } from './oauth.ts';
import type { StandInUser } from './user.ts';

const REDIRECT_URI = 'riffle://oauth';

async function postOrThrow<Body>(device: DeviceClient, path: string, request: object): Promise<Body> {
  const { status, body } = await device.post(path, request);
  if (status !== 200) throw new Error(`POST ${path} answered HTTP ${status}: ${JSON.stringify(body)}`);
  return body as Body;
}

/** Submits a consent page without a browser. */
async function grantConsent(
  start: OAuthStartResponse,
  username: string,
): Promise<{ code: string; codeVerifier?: string }> {
  const codeVerifier = start.usePkce ? randomUUID() + randomUUID() : undefined;
  const query = new URLSearchParams({ client_id: start.clientId, redirect_uri: REDIRECT_URI });
  if (codeVerifier) query.set('code_challenge', computeCodeChallenge(codeVerifier));
  const response = await fetch(`${start.authorizationEndpoint}?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ username, decision: 'allow' }),
    redirect: 'manual',
  });
  const location = response.headers.get('location');
  const code = location && new URL(location).searchParams.get('code');
  if (!code) throw new Error(`The consent page answered HTTP ${response.status} without a code`);
  return { code, codeVerifier };
}

/** Signs `user` in through the backend, by default with the form where the service has one. */
export async function signInUser(
  device: DeviceClient,
  user: StandInUser,
  method: 'form' | 'oauth' = SERVICES[user.service].credentialFields.length > 0 ? 'form' : 'oauth',
): Promise<SessionResponse> {
  if (method === 'form') return postOrThrow(device, '/session/test', user.credentials);
  const request = { service: user.service, serverUrl: user.credentials.serverUrl, redirectUri: REDIRECT_URI };
  const start = await postOrThrow<OAuthStartResponse>(device, '/session/oauth/start', request);
  const grant = await grantConsent(start, user.username);
  return postOrThrow(device, '/session/oauth/exchange', { ...request, ...grant });
}
