import type { HealthResponse } from '@riffle/contract';
import axios, { isAxiosError } from 'axios';

const TIMEOUT_MS = 8000;

type BackendHealth = 'ok' | 'unreachable' | 'unhealthy' | 'notBackend';

/** Probes a candidate backend. It bypasses the API client, so that no token is sent to an unconfirmed address. */
export async function checkBackendHealth(apiUrl: string): Promise<BackendHealth> {
  try {
    const { data } = await axios.get<Partial<HealthResponse> | null>(`${apiUrl}/health`, {
      timeout: TIMEOUT_MS,
    });
    return data?.status === 'ok' ? 'ok' : 'notBackend';
  } catch (error) {
    if (!isAxiosError(error) || !error.response) return 'unreachable';
    return error.response.status >= 500 ? 'unhealthy' : 'notBackend';
  }
}
