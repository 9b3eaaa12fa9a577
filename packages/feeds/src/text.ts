import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

const GREATER_THAN_BYTE = 0x3e;
const WHITESPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20];
const MAX_BOM_BYTES = 3;
const HTML_PRESCAN_BYTES = 4096;

function decodeBytes(bytes: Uint8Array, contentType: string | null, maxBytes: number): string {
  const transportLayerEncodingLabel = contentType?.match(/charset\s*=\s*["']?([\w.:-]+)/i)?.[1];
  return new TextDecoder(
    getEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: 'utf-8', maxBytes }),
  ).decode(bytes);
}

/** Decodes a feed or OPML file. Sniffing ends at the first tag, so an item's `<meta charset>` has no effect. */
export function decodeFeedText(bytes: Uint8Array, contentType: string | null): string {
  // Templates often emit blank lines first, and the sniffer reads an XML declaration only at offset 0.
  const content = bytes.subarray(
    Math.max(
      bytes.findIndex((byte) => !WHITESPACE_BYTES.includes(byte)),
      0,
    ),
  );
  return decodeBytes(content, contentType, Math.max(content.indexOf(GREATER_THAN_BYTE) + 1, MAX_BOM_BYTES));
}

/** Decodes a response body by its BOM, `contentType` charset or own declaration, defaulting to UTF-8. */
export function decodeText(bytes: Uint8Array, contentType: string | null): string {
  return /xml|json/i.test(contentType ?? '')
    ? decodeFeedText(bytes, contentType)
    : decodeBytes(bytes, contentType, HTML_PRESCAN_BYTES);
}
