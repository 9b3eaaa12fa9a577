import type { OAuthStartRequest, SessionResponse } from '@riffle/contract';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { SessionApi } from '@/api/backendApi';
import { reserveOAuthPopup } from './oauthPopup';

export class OAuthError extends Error {
  constructor(readonly code: 'popupBlocked' | 'denied') {
    super(`OAuth sign-in failed: ${code}.`);
  }
}

/** Runs the authorization code flow. Call it synchronously from a press. Resolves to `null` on cancellation. */
export async function requestOAuthSession(
  api: SessionApi,
  target: Omit<OAuthStartRequest, 'redirectUri'>,
): Promise<SessionResponse | null> {
  const popup = reserveOAuthPopup();
  if (!popup) throw new OAuthError('popupBlocked');
  try {
    const redirectUri = makeRedirectUri({ scheme: 'riffle', path: 'oauth' });
    const { authorizationEndpoint, clientId, scopes, usePkce } = await api.startOAuth({
      ...target,
      redirectUri,
    });
    const request = new AuthRequest({ clientId, scopes, redirectUri, usePKCE: usePkce });
    const result = await request.promptAsync({ authorizationEndpoint }, { windowName: popup.windowName });
    if (result.type !== 'success' && result.type !== 'error') return null;

    const { code } = result.params;
    if (result.type === 'error' || !code) throw new OAuthError('denied');
    return await api.exchangeOAuthCode({ ...target, redirectUri, code, codeVerifier: request.codeVerifier });
  } finally {
    popup.close();
  }
}
