import { create as createAxios, isAxiosError } from 'axios';

import { createStatusFailure, FailureError } from '@/domain/failures';
import { SECOND_MS } from '@/domain/time';

const TIMEOUT_MS = 20 * SECOND_MS;

/** Fetches `url` from the device, not through the backend. Rejects with a `FailureError`. */
export async function downloadFile(url: string, maxBytes: number): Promise<Uint8Array> {
  const controller = new AbortController();
  try {
    const { data } = await createAxios().get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
      signal: controller.signal,
      // axios does not apply `maxContentLength` to XMLHttpRequest.
      onDownloadProgress: ({ loaded }) => loaded > maxBytes && controller.abort(),
    });
    if (data.byteLength <= maxBytes) return new Uint8Array(data);
  } catch (error) {
    if (isAxiosError(error) && error.response && !controller.signal.aborted) {
      throw new FailureError(createStatusFailure(error.response.status));
    }
    if (!controller.signal.aborted)
      throw new FailureError({ code: 'connection_failed', message: String(error) });
  }
  throw new FailureError({ code: 'response_too_large', message: `The response exceeds ${maxBytes} bytes.` });
}
