import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { ApiError } from '../http/apiError.ts';

const LARGE_BODY_BYTES = 64 * 1024;

const admissionQueue = pLimit(1);

/**
 * Admits one large body for each iteration of the event loop; the others wait under TCP backpressure. An idle
 * process adds no delay, and a busy one finishes a few sync pages at a time instead of holding a hundred.
 */
function waitForAdmission(): Promise<void> {
  return admissionQueue(() => setImmediate());
}

/** Buffers `stream`. Throws `response_too_large` as soon as it exceeds `maxBytes`. */
export async function readBody(stream: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  let admission: Promise<void> | undefined;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new ApiError('response_too_large', `The response is larger than ${maxBytes} bytes.`);
    }
    chunks.push(chunk);
    if (byteCount > LARGE_BODY_BYTES) await (admission ??= waitForAdmission());
  }
  return Buffer.concat(chunks, byteCount);
}
