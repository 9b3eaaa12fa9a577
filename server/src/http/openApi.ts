import { applyDecorators, HttpCode, type INestApplication } from '@nestjs/common';
import {
  ApiOperation,
  ApiResponse,
  DocumentBuilder,
  SwaggerModule,
  type SchemaObject,
} from '@nestjs/swagger';
import { errorBodySchema } from '@riffle/contract/schemas';
import { isSchema, type Schema, type SchemaFieldDescription } from 'yup';

const LIMIT_KEYWORDS: Record<string, { min: string; max: string }> = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

/** A union (`lazy` or `mixed`) lists its variants as `.meta({ oneOf: [schema, …] })`. */
function toSchemaObject(description: SchemaFieldDescription): SchemaObject {
  const variants: Schema[] | undefined = 'meta' in description ? description.meta?.oneOf : undefined;
  if (variants) return { oneOf: variants.map((variant) => toSchemaObject(variant.describe())) };
  if (!('tests' in description)) return {};

  const schemaObject: SchemaObject = description.type === 'mixed' ? {} : { type: description.type };
  if (description.nullable) schemaObject.nullable = true;
  if (description.oneOf.length > 0) schemaObject.enum = description.oneOf;
  const keywords = LIMIT_KEYWORDS[description.type];
  for (const { name, params } of description.tests) {
    if (keywords && (name === 'min' || name === 'max'))
      Object.assign(schemaObject, { [keywords[name]]: params?.[name] });
  }
  if ('innerType' in description && description.innerType && !Array.isArray(description.innerType)) {
    schemaObject.items = toSchemaObject(description.innerType);
  }
  if ('fields' in description) {
    const fields = Object.entries(description.fields);
    const required = fields.filter(([, field]) => !('optional' in field && field.optional));
    schemaObject.properties = Object.fromEntries(
      fields.map(([name, field]) => [name, toSchemaObject(field)]),
    );
    if (required.length > 0) schemaObject.required = required.map(([name]) => name);
  }
  return schemaObject;
}

/** Documents a route and sets its status: 200 with a JSON `responseSchema`, 204 without one. */
export function Endpoint(summary: string, responseSchema?: Schema): MethodDecorator {
  const status = responseSchema ? 200 : 204;
  return applyDecorators(
    HttpCode(status),
    ApiOperation({ summary }),
    ApiResponse({ status, description: 'Success.', standardSchema: responseSchema }),
  );
}

/** Serves Swagger UI at `/docs`, and the document at `/docs-json`. */
export function serveOpenApi(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Riffle API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'The token from POST /devices' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'Failure.',
      schema: toSchemaObject(errorBodySchema.describe()),
    })
    .build();
  SwaggerModule.setup(
    'docs',
    app,
    () =>
      SwaggerModule.createDocument(app, config, {
        standardSchemaConverter: (schema) =>
          isSchema(schema) ? { schema: toSchemaObject(schema.describe()) } : undefined,
      }),
    { customSiteTitle: 'Riffle API', raw: ['json'] },
  );
}
