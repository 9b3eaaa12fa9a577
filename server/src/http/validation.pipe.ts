import { Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import { isSchema, ValidationError } from 'yup';
import { ApiError } from './apiError.ts';

function describeFailure(error: unknown): string {
  // yup throws a TypeError for a key that Object.prototype also has, such as "constructor".
  if (!ValidationError.isError(error)) return 'The request holds an unsupported field.';
  const field = error.path || 'request';
  // yup's own message for a type error quotes the value, which can be a credential.
  return error.type === 'typeError' ? `${field}: wrong type` : `${field}: ${error.message}`;
}

/** Validates each parameter declared as `@Body({ schema })` or `@Query({ schema })` with its yup schema. */
@Injectable()
export class ValidationPipe implements PipeTransform {
  async transform(value: unknown, { schema }: ArgumentMetadata): Promise<unknown> {
    if (!isSchema(schema)) return value;
    try {
      return await schema.validate(value ?? {}, { stripUnknown: true });
    } catch (error) {
      throw new ApiError('invalid_request', describeFailure(error));
    }
  }
}
