import { z } from 'zod';
import type { Adapter, Identity, Secret, ServiceClient } from '../../adapter.ts';
import { createAuthError, createFormatError } from '../../serviceErrors.ts';
import type { ServiceHttp } from '../../serviceHttp.ts';
import { getBearerHeaders, identifyByUsername } from '../shared/authentication.ts';
import { remoteId, text } from '../shared/fields.ts';
import { ReaderApi } from './api.ts';
import type { Dialect } from './dialects.ts';
import { listItemIds } from './itemIds.ts';
import { getItems, listItems, markItems } from './items.ts';
import { createEditor, getTree } from './tree.ts';

/** The second form is FreshRSS's answer to a malformed user name. */
const LOGIN_FAILURE_PATTERN = /^(?:Error=|Bad Request!|\{\s*"errors")/m;

const userInfoSchema = z.object({ userId: remoteId, userName: text });

async function logIn(http: ServiceHttp, dialect: Dialect, { username, password }: Secret): Promise<string> {
  const response = await http.send(`${dialect.apiPath}/accounts/ClientLogin`, {
    form: {
      Email: username,
      Passwd: password,
      client: 'Riffle',
      accountType: 'HOSTED_OR_GOOGLE',
      service: 'reader',
    },
    headers: { accept: '*/*' },
    allowedStatuses: [400, 403],
  });
  const body = response.body.toString();
  const token = /^Auth=(\S+)/m.exec(body)?.[1];
  if (token) return token;
  const failure = http.createFailure(response);
  if (failure.code !== 'upstream_error') throw failure;
  if (LOGIN_FAILURE_PATTERN.test(body)) throw createAuthError(http.serviceName);
  throw response.status < 300 ? createFormatError(http.serviceName) : failure;
}

async function getIdentity(api: ReaderApi, secret: Secret): Promise<Identity> {
  const { userId, userName } = await api.read(userInfoSchema, 'user-info');
  if (api.dialect.hasConstantUserId) return identifyByUsername(secret);
  return { userId, username: secret.username ?? (userName || userId) };
}

function createClient(api: ReaderApi, secret: Secret): ServiceClient {
  return {
    getIdentity: () => getIdentity(api, secret),
    getTree: () => getTree(api),
    listArticles: (query, page) => listItems(api, query, page),
    getArticles: (ids) => getItems(api, ids),
    listIds: (set) => listItemIds(api, set),
    getMarkBatchSize: () => api.dialect.maxIdsPerMark,
    applyMark: (mark, ids) => markItems(api, mark, ids),
    editor: createEditor(api),
  };
}

export function createGoogleReaderAdapter(dialect: Dialect): Adapter {
  return {
    ...dialect,
    articleIdPattern: dialect.itemIdFormat === 'opaque' ? /^[\da-f]+$/i : /^-?\d{1,19}$/,
    logIn: dialect.oauth ? undefined : (http, secret) => logIn(http, dialect, secret),
    getAuthHeaders: dialect.oauth
      ? getBearerHeaders
      : ({ token }) => ({ authorization: `GoogleLogin auth=${token}` }),
    createClient: (http, { secret }) => createClient(new ReaderApi(http, dialect), secret),
  };
}
