export interface OAuthPopup {
  windowName?: string;
  close(): void;
}

/** Phones present the system's authentication session, which needs no reserved window. */
export function reserveOAuthPopup(): OAuthPopup | null {
  return { close: () => undefined };
}

export function completeOAuthPopup(): boolean {
  return false;
}
