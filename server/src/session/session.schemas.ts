import {
  SERVICE_IDS,
  SERVICES,
  type OAuthExchangeRequest,
  type OAuthStartRequest,
  type OAuthStartResponse,
  type ServiceAvailability,
  type SessionResponse,
} from '@riffle/contract';
import { MAX_URL_LENGTH } from '@riffle/contract/schemas';
import { buildCredentialsSchema, serverUrlSchema } from '@riffle/contract/sessionSchemas';
import { array, boolean, lazy, object, string, type ObjectSchema } from 'yup';

const text = string().required().max(MAX_URL_LENGTH);
const formServiceIds = SERVICE_IDS.filter((id) => SERVICES[id].credentialFields.length > 0);
const oauthServiceIds = SERVICE_IDS.filter((id) => SERVICES[id].oauth);

const credentialsSchemas = new Map(
  formServiceIds.map((id) => [
    id,
    buildCredentialsSchema(id)
      .pick(SERVICES[id].credentialFields)
      .shape({ service: text.oneOf([id]) }),
  ]),
);
const unknownServiceSchema = object({ service: text.oneOf(formServiceIds) });

export const sessionTestRequestSchema = lazy(
  (request) => credentialsSchemas.get(request?.service) ?? unknownServiceSchema,
).meta({ oneOf: [...credentialsSchemas.values()] });

export const oauthStartRequestSchema: ObjectSchema<OAuthStartRequest> = object({
  service: text.oneOf(oauthServiceIds),
  redirectUri: text,
  serverUrl: serverUrlSchema,
});

export const oauthExchangeRequestSchema: ObjectSchema<OAuthExchangeRequest> = oauthStartRequestSchema.shape({
  code: text,
  codeVerifier: string().max(128),
});

export const serviceAvailabilitySchema: ObjectSchema<ServiceAvailability> = object({
  id: text.oneOf(SERVICE_IDS),
  name: text,
  kind: text.oneOf(['feedSync', 'readLater'] as const),
  available: boolean().required(),
  oauthAvailable: boolean().required(),
});

export const sessionResponseSchema: ObjectSchema<SessionResponse> = object({
  tokenRef: text,
  serverUrl: string().defined().nullable(),
  username: text,
  userId: text,
});

export const oauthStartResponseSchema: ObjectSchema<OAuthStartResponse> = object({
  authorizationEndpoint: text,
  clientId: text,
  scopes: array(text).required(),
  usePkce: boolean().required(),
});
