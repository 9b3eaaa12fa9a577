import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import pLimit from 'p-limit';
import type { Repository } from 'typeorm';
import { Credential, type CredentialKind } from '../database/entities.ts';
import { ApiError } from '../http/apiError.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import { decryptText, deriveKey, encryptText } from './encryption.ts';

const TOKEN_REF_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** An update holds a pooled connection while a remote server answers, so it must leave most of the pool free. */
const MAX_CONCURRENT_UPDATES = 4;

export interface CredentialKey {
  deviceId: string;
  kind: CredentialKind;
  tokenRef: string;
}

/** Binds a ciphertext to its row, so that it cannot be moved to another device. */
function formatContext({ deviceId, kind, tokenRef }: CredentialKey): string {
  return `${deviceId} ${kind} ${tokenRef}`;
}

/** Stores JSON values encrypted, each readable only by the device that created it. */
@Injectable()
export class CredentialStore {
  private readonly encryptionKey: Buffer;
  private readonly limitUpdates = pLimit(MAX_CONCURRENT_UPDATES);

  constructor(
    @InjectRepository(Credential) private readonly credentials: Repository<Credential>,
    @Inject(SERVER_OPTIONS) options: ServerOptions,
  ) {
    this.encryptionKey = deriveKey(options.secret, 'credentials');
  }

  /** Returns the token reference of the stored `value`. */
  async createCredential(deviceId: string, kind: CredentialKind, value: object): Promise<string> {
    const key = { deviceId, kind, tokenRef: randomUUID() };
    await this.credentials.insert({ ...key, ciphertext: this.encryptValue(key, value) });
    return key.tokenRef;
  }

  /** Throws `token_ref_unknown` if the value is missing, unreadable or another device's. */
  async readCredential<Value extends object>(key: CredentialKey): Promise<Value> {
    const row = TOKEN_REF_PATTERN.test(key.tokenRef) ? await this.credentials.findOneBy(key) : null;
    return this.decryptValue(key, row);
  }

  /**
   * Replaces a value that `readCredential` has returned with the result of `update`. A row lock serialises
   * updates across instances, and `update` receives the latest value, so it can skip a token refresh that
   * another request has just made. `update` must not use the store.
   */
  updateCredential<Value extends object>(
    key: CredentialKey,
    update: (current: Value) => Promise<Value>,
  ): Promise<Value> {
    return this.limitUpdates(() =>
      this.credentials.manager.transaction(async (manager) => {
        const row = await manager.findOne(Credential, { where: key, lock: { mode: 'pessimistic_write' } });
        const value = await update(this.decryptValue(key, row));
        await manager.update(Credential, key, { ciphertext: this.encryptValue(key, value) });
        return value;
      }),
    );
  }

  /** Does nothing if the value is missing or another device's. */
  async deleteCredential(key: CredentialKey): Promise<void> {
    if (TOKEN_REF_PATTERN.test(key.tokenRef)) await this.credentials.delete(key);
  }

  private encryptValue(key: CredentialKey, value: object): Buffer {
    return encryptText(this.encryptionKey, JSON.stringify(value), formatContext(key));
  }

  private decryptValue<Value>(key: CredentialKey, row: Credential | null): Value {
    const json = row && decryptText(this.encryptionKey, row.ciphertext, formatContext(key));
    if (!json) throw new ApiError('token_ref_unknown', 'The backend holds no credentials for this tokenRef.');
    return JSON.parse(json) as Value;
  }
}
