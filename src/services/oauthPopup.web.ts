import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { OAuthPopup } from './oauthPopup';

const WINDOW_NAME = 'riffle-sign-in';

/**
 * Browsers allow a popup only during a user gesture, before the backend can supply its URL. This opens an empty
 * window, which the auth session later navigates by name. Returns `null` if the browser blocks it.
 */
export function reserveOAuthPopup(): OAuthPopup | null {
  const popup = window.open('', WINDOW_NAME, 'popup,width=500,height=650');
  return popup && { windowName: WINDOW_NAME, close: () => popup.close() };
}

/** If this window is the popup at its redirect URI, passes the response to its opener and returns true. */
export function completeOAuthPopup(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
