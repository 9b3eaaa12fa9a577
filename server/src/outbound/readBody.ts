import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { ApiError } from '../http/apiError.ts';

const LARGE_BODY_BYTES = 64 * 1024;
/** Once the bodies being read total this much, only those within `GUARANTEED_BODY_BYTES` continue. */
const MAX_BUFFERED_BYTES = 96 * 1024 * 1024;
const GUARANTEED_BODY_BYTES = 1024 * 1024;

const admissionQueue = pLimit(1);
let bufferedByteCount = 0;

/**
 * Admits one large body for each iteration of the event loop; the others wait under TCP backpressure. An idle
 * process adds no delay, and a busy one finishes a few sync pages at a time instead of holding a hundred.
 */
function waitForAdmission(): Promise<void> {
  return admissionQueue(() => setImmediate());
}

function assertWithinLimits(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new ApiError('response_too_large', `The response is larger than ${maxBytes} bytes.`);
  }
  if (byteCount > GUARANTEED_BODY_BYTES && bufferedByteCount > MAX_BUFFERED_BYTES) {
    throw new ApiError('rate_limited', 'Too many large responses are being read.', { retryAfterSeconds: 5 });
  }
}

/** Buffers `stream`. Throws `response_too_large` past `maxBytes`, and `rate_limited` past the shared budget. */
export async function readBody(stream: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  let admission: Promise<void> | undefined;
  try {
    for await (const chunk of stream) {
      byteCount += chunk.length;
      bufferedByteCount += chunk.length;
      assertWithinLimits(byteCount, maxBytes);
      chunks.push(chunk);
      if (byteCount > LARGE_BODY_BYTES) await (admission ??= waitForAdmission());
    }
    return Buffer.concat(chunks, byteCount);
  } finally {
    bufferedByteCount -= byteCount;
  }
}
