import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { MAX_URL_LENGTH } from '@riffle/contract/schemas';
import { decryptText, deriveKey, encryptText, NONCE_BYTES } from '../credentials/encryption.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';

const CONTEXT = 'media';

/**
 * A media id is its image's URL, encrypted. Nobody can forge one without a device token, the database holds
 * no image URL, and an id outlives the eviction of its thumbnail.
 */
@Injectable()
export class MediaIds {
  private readonly encryptionKey: Buffer;
  private readonly nonceKey: Buffer;

  constructor(@Inject(SERVER_OPTIONS) options: ServerOptions) {
    this.encryptionKey = deriveKey(options.secret, 'media ids');
    this.nonceKey = deriveKey(options.secret, 'media nonces');
  }

  /** A `url` over `MAX_URL_LENGTH` gets an id that decodes to `null`. */
  encodeId(url: string): string {
    const plaintext = url.length <= MAX_URL_LENGTH ? url : '';
    // A nonce derived from the plaintext gives each URL one id, so every cache shares its thumbnail.
    const nonce = createHmac('sha256', this.nonceKey).update(plaintext).digest().subarray(0, NONCE_BYTES);
    return encryptText(this.encryptionKey, plaintext, CONTEXT, nonce).toString('base64url');
  }

  decodeUrl(id: string): string | null {
    const url = decryptText(this.encryptionKey, Buffer.from(id, 'base64url'), CONTEXT);
    // Base64 decoding skips stray characters; each such variant of an id would be stored separately.
    return url && this.encodeId(url) === id ? url : null;
  }
}
