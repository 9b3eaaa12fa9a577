import type { DeviceResponse } from '@riffle/contract';

export interface DeviceReply {
  status: number;
  headers: Headers;
  /** The parsed JSON, or a `Buffer` for any other content type. */
  body: ReturnType<JSON['parse']>;
}

/** Calls the backend as one device, for tests and benchmarks. */
export interface DeviceClient {
  token: string;
  get: (path: string, query?: Record<string, string>) => Promise<DeviceReply>;
  post: (path: string, body?: unknown) => Promise<DeviceReply>;
}

export function createDeviceClient(backendUrl: string, token: string): DeviceClient {
  const sendRequest = async (method: string, path: string, body?: unknown): Promise<DeviceReply> => {
    const response = await fetch(backendUrl + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('content-type')?.startsWith('application/json');
    return {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
  return {
    token,
    get: (path, query) => sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
  };
}

export async function registerDevice(backendUrl: string): Promise<DeviceClient> {
  const response = await fetch(`${backendUrl}/devices`, { method: 'POST' });
  if (!response.ok) throw new Error(`POST /devices answered ${response.status}`);
  return createDeviceClient(backendUrl, ((await response.json()) as DeviceResponse).token);
}
