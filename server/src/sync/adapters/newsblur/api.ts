import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type { OutboundResponse } from '../../../outbound/outboundClient.ts';
import { appendDetail, createAuthError } from '../../serviceErrors.ts';
import { SLOW_CALL_TIMEOUT_MS, type Params, type ServiceHttp } from '../../serviceHttp.ts';
import { defaultToNull, optionalText, remoteId } from '../shared/fields.ts';

const envelopeSchema = z.looseObject({ authenticated: z.boolean() });
const outcomeSchema = z.object({
  code: z.number().default(1),
  message: optionalText,
  feed: defaultToNull(z.object({ id: remoteId })),
});

/** With a dead session, a read answers 200 with the data of the public demo account. */
function parseAuthenticated<Value>(
  http: ServiceHttp,
  schema: z.ZodType<Value>,
  response: OutboundResponse,
): Value {
  const body = http.parseBody(envelopeSchema, response);
  if (!body.authenticated) throw createAuthError(http.serviceName);
  return http.parseValue(schema, body);
}

export async function readResource<Value>(
  http: ServiceHttp,
  schema: z.ZodType<Value>,
  name: string,
  query: Params = {},
): Promise<Value> {
  return parseAuthenticated(http, schema, await http.send(`/reader/${name}`, { query }));
}

/** A negative `code` in the result is a refusal. */
export async function postAction(
  http: ServiceHttp,
  action: string,
  form: Params,
): Promise<z.infer<typeof outcomeSchema>> {
  const timeoutMs = action === 'add_url' ? SLOW_CALL_TIMEOUT_MS : undefined;
  const response = await http.sendChange(`/reader/${action}`, { form, timeoutMs, allowedStatuses: [403] });
  if (response.status === 403) throw createAuthError(http.serviceName);
  return parseAuthenticated(http, outcomeSchema, response);
}

export async function applyAction(http: ServiceHttp, action: string, form: Params): Promise<void> {
  const { code, message } = await postAction(http, action, form);
  if (code < 0) throw new ApiError('rejected', appendDetail('NewsBlur refused this change', message));
}
