import type { Socket } from 'node:net';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import { ApiError } from '../http/apiError.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import { getAllowedRanges, isAddressInRanges, type OutboundPurpose } from './allowList.ts';

/** Idle sockets close before the 5 s after which Apache and Node.js servers drop them. */
const POOL_OPTIONS = { keepAlive: true, timeout: 4000 };

export interface OutboundTarget {
  purpose: OutboundPurpose;
  callerAddress: string;
  hostname: string;
  port: number;
}

interface Agents {
  http: RequestFilteringHttpAgent;
  https: RequestFilteringHttpsAgent;
}

function createAgents(allowedRanges: readonly string[]): Agents {
  // `filter` replaces the built-in checks, whose errors cannot be told from a failed connection.
  const filterOptions: RequestFilteringAgentOptions = {
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter: (address, { range }) => {
      if (range === 'unicast' || isAddressInRanges(address, allowedRanges)) return true;
      throw new ApiError(
        'address_refused',
        "The host has a private address that the backend's operator has not allowed.",
      );
    },
  };
  const options = { ...POOL_OPTIONS, ...filterOptions };
  return { http: new RequestFilteringHttpAgent(options), https: new RequestFilteringHttpsAgent(options) };
}

/** The source of every outbound socket. An address is checked after DNS resolution, as the socket connects. */
@Injectable()
export class OutboundGuard implements OnApplicationShutdown {
  /** Each set of ranges has its own pool, so no request reuses a socket that it could not have opened. */
  private readonly agentsByRanges = new Map<string, Agents>();

  constructor(@Inject(SERVER_OPTIONS) private readonly options: ServerOptions) {}

  getAgents({ purpose, callerAddress, hostname, port }: OutboundTarget): Agents {
    const allowList = this.options.outboundPolicy?.(callerAddress)[purpose] ?? [];
    const ranges = getAllowedRanges(allowList, hostname, port);
    const key = ranges.join();
    const agents = this.agentsByRanges.get(key) ?? createAgents(ranges);
    this.agentsByRanges.set(key, agents);
    return agents;
  }

  /** Opens a TCP socket for a protocol other than HTTP. A refusal arrives as its `error` event. */
  openSocket(target: OutboundTarget): Socket {
    return this.getAgents(target).http.createConnection({
      host: target.hostname,
      port: target.port,
    }) as Socket;
  }

  onApplicationShutdown(): void {
    for (const { http, https } of this.agentsByRanges.values()) {
      http.destroy();
      https.destroy();
    }
  }
}
