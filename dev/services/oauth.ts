import { createHash, randomUUID } from 'node:crypto';
import { encodeEntities, Reply, requireFound, type Routes, type WireRequest } from './protocol.ts';
import { OAUTH_CLIENT, type StandInUser } from './user.ts';

interface Grant {
  user: StandInUser;
  redirectUri: string;
  codeChallenge: string | null;
}

export function computeCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

function renderConsentPage(serviceName: string, username: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${serviceName} stand-in</title>
<style>
  :root { color-scheme: light dark; font: 17px/1.5 system-ui; }
  main { max-width: 22rem; margin: 3rem auto; padding: 0 1rem; }
  form { display: grid; gap: 0.75rem; }
  input, button { min-height: 44px; padding: 0 0.75rem; font: inherit; }
</style>
<main>
  <h1>${serviceName} stand-in</h1>
  <p>Riffle asks to read and change this account.</p>
  <form method="post">
    <label for="username">Username</label>
    <input id="username" name="username" value="${encodeEntities(username)}" autocapitalize="none" required>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny" formnovalidate>Deny</button>
  </form>
</main>
</html>`;
}

/** The authorization-code flow of one service. A code or a refresh token works once. */
export class OAuthServer {
  readonly clientIds = new Set([OAUTH_CLIENT.clientId]);
  private readonly grants = new Map<string, Grant>();
  private readonly refreshTokens = new Map<string, StandInUser>();

  createConsentRoutes(serviceName: string, path: string): Routes<WireRequest> {
    return {
      [`GET ${path}`]: ({ users }) =>
        new Reply(200, renderConsentPage(serviceName, users[0]?.username ?? ''), {
          'Content-Type': 'text/html',
        }),
      [`POST ${path}`]: (request) => this.recordDecision(request),
    };
  }

  /** Finds the user of a token request. */
  findUser({ form }: WireRequest): StandInUser | undefined {
    const grant = this.grants.get(form.get('code') ?? '');
    if (grant?.codeChallenge) {
      const isVerified = computeCodeChallenge(form.get('code_verifier') ?? '') === grant.codeChallenge;
      return isVerified ? grant.user : undefined;
    }
    if (form.get('client_secret') !== OAUTH_CLIENT.clientSecret) return undefined;
    if (grant) return grant.redirectUri === form.get('redirect_uri') ? grant.user : undefined;
    return this.refreshTokens.get(form.get('refresh_token') ?? '');
  }

  issueAccessToken({ form }: WireRequest, user: StandInUser): { access_token: string; token_type: string } {
    this.grants.delete(form.get('code') ?? '');
    return { access_token: user.openSession(), token_type: 'Bearer' };
  }

  rotateRefreshToken({ form }: WireRequest, user: StandInUser): string {
    this.refreshTokens.delete(form.get('refresh_token') ?? '');
    const refreshToken = randomUUID();
    this.refreshTokens.set(refreshToken, user);
    return refreshToken;
  }

  private recordDecision({ query, form, users }: WireRequest): Reply {
    const redirectUri = query.get('redirect_uri');
    if (!redirectUri || !this.clientIds.has(query.get('client_id') ?? '')) {
      return new Reply(400, 'Unknown client_id or missing redirect_uri');
    }
    const location = new URL(redirectUri);
    location.searchParams.set('state', query.get('state') ?? '');
    if (form.get('decision') === 'allow') {
      const match = users.find(({ username }) => username === form.get('username'));
      const user = requireFound(match, new Reply(400, 'Unknown username'));
      const code = randomUUID();
      this.grants.set(code, { user, redirectUri, codeChallenge: query.get('code_challenge') });
      location.searchParams.set('code', code);
    } else {
      location.searchParams.set('error', 'access_denied');
    }
    return new Reply(303, '', { Location: location.href });
  }
}
