import type { WireRequest } from './protocol.ts';
import { TEST_PASSWORD, type StandInUser } from './user.ts';

export function findUserByPassword(
  { users }: WireRequest,
  username: unknown,
  password: unknown,
): StandInUser | undefined {
  return password === TEST_PASSWORD ? users.find((user) => user.username === username) : undefined;
}

export function findUserByToken({ users }: WireRequest, token: string | undefined): StandInUser | undefined {
  return token ? users.find((user) => user.acceptsToken(token)) : undefined;
}

export function findUserByBearer(request: WireRequest): StandInUser | undefined {
  return findUserByToken(request, /^Bearer (.+)$/.exec(request.getHeader('authorization'))?.[1]);
}

export function findUserByBasicAuth(request: WireRequest): StandInUser | undefined {
  const encoded = /^Basic (.+)$/.exec(request.getHeader('authorization'))?.[1] ?? '';
  const [username, password] = Buffer.from(encoded, 'base64').toString().split(':');
  return findUserByPassword(request, username, password);
}
