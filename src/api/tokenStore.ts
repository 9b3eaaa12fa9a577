/** Keys hold only letters, digits, `.`, `-` and `_`, as the platforms' secure stores require. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type TokenName = 'device' | 'smtp' | `account-${number}`;

export interface TokenStore {
  getToken(name: TokenName): Promise<string | null>;
  setToken(name: TokenName, value: string): Promise<void>;
  deleteToken(name: TokenName): Promise<void>;
}

function escapeKey(text: string): string {
  return text.replace(/[^a-z0-9.-]/gi, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** Stores tokens per backend address, so that one backend never receives another's. */
export function createTokenStore(secrets: SecretStore, getBaseUrl: () => string): TokenStore {
  const getKey = (name: TokenName): string => `riffle.${escapeKey(getBaseUrl())}.${name}`;
  return {
    getToken: (name) => secrets.getSecret(getKey(name)),
    setToken: (name, value) => secrets.setSecret(getKey(name), value),
    deleteToken: (name) => secrets.deleteSecret(getKey(name)),
  };
}
