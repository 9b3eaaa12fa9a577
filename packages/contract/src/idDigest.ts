/*
 * A digest summarises a set of remote ids, so that two sides can find where their sets differ without
 * exchanging them. Each id has a 53-bit hash. `floor(hash / 2^32) % bucketCount` selects its bucket, and a
 * bucket's checksum is the sum of its hashes modulo 2^32. The device computes the same sums in SQL.
 */

const CHECKSUM_MODULUS = 2 ** 32;
const MAX_BUCKET_COUNT = 320;
const IDS_PER_BUCKET = 64;
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DIGITS_PER_CHECKSUM = 6;

export const DIGEST_PATTERN = new RegExp(`^(?:[\\w-]{${DIGITS_PER_CHECKSUM}}){1,${MAX_BUCKET_COUNT}}$`);

function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

/** Devices store this hash, so a change to it needs a migration. */
export function hashRemoteId(id: string): number {
  let high = 0x9e3779b9;
  let low = 0x7f4a7c15;
  for (let index = 0; index < id.length; index += 1) {
    low = mixBits(low ^ id.charCodeAt(index));
    high = mixBits(high + low);
  }
  return (high >>> 11) * CHECKSUM_MODULUS + mixBits(low ^ high);
}

export function chooseBucketCount(idCount: number): number {
  return Math.min(Math.max(Math.ceil(idCount / IDS_PER_BUCKET), 1), MAX_BUCKET_COUNT);
}

export function getBucketIndex(hash: number, bucketCount: number): number {
  return Math.floor(hash / CHECKSUM_MODULUS) % bucketCount;
}

export function computeChecksums(ids: ReadonlySet<string>, bucketCount: number): number[] {
  const checksums = new Array<number>(bucketCount).fill(0);
  for (const id of ids) {
    const hash = hashRemoteId(id);
    const index = getBucketIndex(hash, bucketCount);
    checksums[index] = ((checksums[index] ?? 0) + (hash % CHECKSUM_MODULUS)) % CHECKSUM_MODULUS;
  }
  return checksums;
}

function encodeChecksum(checksum: number): string {
  let text = '';
  for (let position = 0; position < DIGITS_PER_CHECKSUM; position += 1) {
    text += DIGITS.charAt(Math.floor(checksum / DIGITS.length ** position) % DIGITS.length);
  }
  return text;
}

export function encodeDigest(checksums: readonly number[]): string {
  return checksums.map(encodeChecksum).join('');
}

/** Returns the members of `ids` in each bucket whose checksum differs from the one in `digest`. */
export function findDifferingBuckets(
  ids: ReadonlySet<string>,
  digest: string,
): { index: number; ids: string[] }[] {
  const bucketCount = digest.length / DIGITS_PER_CHECKSUM;
  const buckets = new Map<number, string[]>();
  computeChecksums(ids, bucketCount).forEach((checksum, index) => {
    if (!digest.startsWith(encodeChecksum(checksum), index * DIGITS_PER_CHECKSUM)) buckets.set(index, []);
  });
  if (buckets.size === 0) return [];
  for (const id of ids) buckets.get(getBucketIndex(hashRemoteId(id), bucketCount))?.push(id);
  return [...buckets].map(([index, bucketIds]) => ({ index, ids: bucketIds }));
}
