import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

export interface Caller {
  deviceId: string;
  /** The client's IP address, as reported by the nearest trusted proxy. */
  address: string;
}

export interface DeviceRequest extends Request {
  /** Absent on a `@Public()` route. */
  caller?: Caller;
}

export const CurrentCaller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<DeviceRequest>().caller,
);
