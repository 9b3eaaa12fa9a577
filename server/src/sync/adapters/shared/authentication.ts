import { z } from 'zod';
import type { Identity, Secret } from '../../adapter.ts';
import { createAuthError } from '../../serviceErrors.ts';
import type { Params, ServiceHttp } from '../../serviceHttp.ts';

const tokensSchema = z.object({ access_token: z.string().min(1), refresh_token: z.string().nullish() });

export function getBasicAuthHeaders({ username, password }: Secret): Record<string, string> {
  return { authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}` };
}

export function getBearerHeaders({ token }: Secret): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

/** For a service that reports no user id. Its user names do not depend on case. */
export function identifyByUsername({ username = '' }: Secret): Identity {
  return { userId: username.toLowerCase(), username };
}

/** Calls an OAuth 2 token endpoint, which reports a bad grant or client as HTTP 400. */
export async function requestTokens(
  http: ServiceHttp,
  path: string,
  form: Params,
): Promise<Secret & { token: string }> {
  const response = await http.send(path, { form, allowedStatuses: [400] });
  if (response.status === 400) {
    http.parseBody(z.object({}), response);
    throw createAuthError(http.serviceName);
  }
  const tokens = http.parseBody(tokensSchema, response);
  return { token: tokens.access_token, refreshToken: tokens.refresh_token ?? undefined };
}
