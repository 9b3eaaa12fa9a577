import { ERROR_STATUS, type DeviceResponse, type ErrorBody } from '@riffle/contract';
import { create as createAxios, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { FailureError, OFFLINE_FAILURE, toFailure, type Failure } from '@/domain/failures';
import { SECOND_MS } from '@/domain/time';

import { createTokenStore, type SecretStore } from './tokenStore';

const DEFAULT_TIMEOUT_MS = 45 * SECOND_MS;

export interface HttpClientOptions {
  secrets: SecretStore;
  /** Returns an empty string where no backend URL is set. */
  getBaseUrl: () => string;
  isOnline: () => boolean;
}

export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

function parseErrorBody(response: AxiosResponse<unknown>): ErrorBody | null {
  if (!String(response.headers['content-type']).includes('application/json')) return null;
  const { data } = response;
  const isBinary = data instanceof ArrayBuffer || data instanceof Uint8Array;
  const body: Partial<ErrorBody> | null = isBinary ? JSON.parse(new TextDecoder().decode(data)) : data;
  return body?.code !== undefined && Object.hasOwn(ERROR_STATUS, body.code) ? (body as ErrorBody) : null;
}

function describeRequestError(error: unknown): Failure {
  if (!isAxiosError(error)) return toFailure(error);
  if (error.code === 'ETIMEDOUT') return { code: 'timeout', message: error.message };
  // A response that is not the backend's own comes from a proxy or a captive portal.
  return (
    (error.response && parseErrorBody(error.response)) ?? {
      code: 'backend_unreachable',
      message: error.message,
    }
  );
}

/** Adds the device's bearer token to each request, and registers the device when it has none. */
export function createHttpClient({ secrets, getBaseUrl, isOnline }: HttpClientOptions): SendRequest {
  const http = createAxios({ timeout: DEFAULT_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });
  const deviceTokensByBaseUrl = new Map<string, Promise<string>>();

  async function sendUnauthenticated<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const response = await http.request<Body>(config).catch((error: unknown) => {
      const failure = describeRequestError(error);
      throw new FailureError(
        failure.code === 'backend_unreachable' && !isOnline() ? OFFLINE_FAILURE : failure,
      );
    });
    if (String(response.headers['content-type']).startsWith('text/')) {
      throw new FailureError({
        code: 'backend_unreachable',
        message: `${config.url} answered with a web page.`,
      });
    }
    return response;
  }

  function loadDeviceToken(baseURL: string, { isStale }: { isStale: boolean }): Promise<string> {
    const tokens = createTokenStore(secrets, () => baseURL);
    const readOrRegister = async (): Promise<string> => {
      const storedToken = isStale ? null : await tokens.getToken('device');
      if (storedToken !== null) return storedToken;
      const { data } = await sendUnauthenticated<DeviceResponse>({
        baseURL,
        method: 'post',
        url: '/devices',
      });
      await tokens.setToken('device', data.token);
      return data.token;
    };
    const deviceToken = readOrRegister();
    deviceTokensByBaseUrl.set(baseURL, deviceToken);
    deviceToken.catch(() => deviceTokensByBaseUrl.delete(baseURL));
    return deviceToken;
  }

  return async <Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> => {
    const baseURL = getBaseUrl();
    if (baseURL === '')
      throw new FailureError({ code: 'backend_unreachable', message: 'No backend address is set.' });
    const sendWithToken = async (token: Promise<string>): Promise<AxiosResponse<Body>> =>
      sendUnauthenticated({ ...config, baseURL, headers: { Authorization: `Bearer ${await token}` } });

    const deviceToken = deviceTokensByBaseUrl.get(baseURL) ?? loadDeviceToken(baseURL, { isStale: false });
    try {
      return await sendWithToken(deviceToken);
    } catch (error) {
      if (toFailure(error).code !== 'device_unknown') throw error;
      // Concurrent requests share one new registration.
      const latestToken = deviceTokensByBaseUrl.get(baseURL);
      const isRenewed = latestToken !== undefined && latestToken !== deviceToken;
      return sendWithToken(isRenewed ? latestToken : loadDeviceToken(baseURL, { isStale: true }));
    }
  };
}
